import { isDeepStrictEqual } from 'node:util';

import type { RecordSet } from '../../src/records/recordSet';
import type { FollowUpChange } from '../../src/records/undo';
import { FakeIosStorage } from '../fakes/fakeIosStorage';
import type { FakeStorage } from '../fakes/fakeStorage';
import { openTestStores, readRecords, sortRecordsById, type TestStores } from '../testStores';
import { EMPTY_MODEL, getListRows, launchModel, type Model } from './model';
import {
  type Operation,
  OPERATION_BUILDERS,
  type OperationInput,
  type UndoableChange,
} from './operations';

export interface Fault {
  /** `failedWrite` fails one write or removal, and `fullDisk` every write from that one on. */
  type: 'failedWrite' | 'fullDisk' | 'processKill' | 'readError';
  /** The index of the storage operation, or for `readError` of the stored key. */
  index: number;
}

export interface Step {
  /** A key of `OPERATION_BUILDERS`, or `export`, `restart` or `reload`. */
  operationName: string;
  input: OperationInput;
  elapsedMilliseconds: number;
  fault: Fault | null;
}

/** Runs steps on the real stores and on the model, and compares the two after each. */
export class Simulation {
  private model = EMPTY_MODEL;
  /** What the failed commits since the last acknowledged change would have stored. */
  private failedModels: Model[] = [];
  /** What the next launch may find instead of `model`. */
  private alternativeModels: Model[] = [];
  private readonly undoableChanges: UndoableChange[] = [];

  private constructor(
    private stores: TestStores,
    private readonly backups: RecordSet[],
  ) {}

  static async start(storage: FakeStorage, backup: RecordSet) {
    return new Simulation(await openTestStores({ storage }), [backup]);
  }

  async runStep(step: Step, newId: string) {
    this.stores.clock.wallTime += step.elapsedMilliseconds;

    if (step.operationName === 'restart') await this.restartProcess();
    else if (step.operationName === 'reload') await this.reloadJavaScript();
    else if (step.operationName === 'export') this.backups.push(await readRecords(this.stores));
    else await this.runOperation(step, newId);
  }

  async restartProcess() {
    await this.launchStores(this.stores.storage.restart());
  }

  /** The native module lives on, so iOS can return a manifest whose write failed. */
  private async reloadJavaScript() {
    if (this.stores.storage instanceof FakeIosStorage) {
      this.alternativeModels.push(this.model, ...this.failedModels);
    }
    await this.launchStores(this.stores.storage);
  }

  private async launchStores(storage: FakeStorage) {
    this.stores = await openTestStores({ ...this.stores, storage });
    expect(this.stores.database.status.getSnapshot()).toBe('ready');

    const actualState = await readState(this.stores);
    const allowedModels = [this.model, ...this.alternativeModels].map(launchModel);
    this.model =
      allowedModels.find((model) => isDeepStrictEqual(getExpectedState(model), actualState)) ??
      allowedModels[0];
    expect(actualState).toEqual(getExpectedState(this.model));
  }

  private async runOperation({ operationName, input, fault }: Step, newId: string) {
    if (fault?.type === 'readError') await this.launchWithUnreadableKey(fault.index);

    const { model, backups, undoableChanges } = this;
    const now = this.stores.clock.now();
    const context = { ...input, model, now, newId, backups, undoableChanges };
    const operation = OPERATION_BUILDERS[operationName](context);
    if (operation) await this.runWithFault(operation, fault);

    if (fault?.type === 'readError') {
      // On iOS, this write loses the unreadable key unless it is blocked.
      await Promise.allSettled([this.stores.settingsStore.preferences.update({})]);
    }
    if (fault?.type === 'readError' || fault?.type === 'processKill') await this.restartProcess();
    else expect(await readState(this.stores)).toEqual(getExpectedState(this.model));
  }

  private async runWithFault(operation: Operation, fault: Fault | null) {
    const { storage } = this.stores;
    if (fault) injectWriteFault(storage, fault);
    const [outcome] = await Promise.allSettled([operation.run(this.stores)]);
    storage.shouldFail = () => false;

    if (outcome.status === 'fulfilled') {
      this.acknowledgeOperation(operation, outcome.value);
    } else if (fault) {
      this.model = operation.failureModel ?? this.model;
      this.failedModels.push(operation.successModel);
    } else {
      throw outcome.reason;
    }
  }

  private acknowledgeOperation({ successModel, undoRecords }: Operation, result: unknown) {
    const getStoredState = (model: Model) => getExpectedState(launchModel(model));
    if (!isDeepStrictEqual(getStoredState(successModel), getStoredState(this.model))) {
      this.failedModels = [];
      this.alternativeModels = [];
    }
    this.model = successModel;
    if (undoRecords) {
      this.undoableChanges.unshift({ changes: result as FollowUpChange[], undoRecords });
    }
  }

  private async launchWithUnreadableKey(keyIndex: number) {
    await this.restartProcess();
    const storage = this.stores.storage.restart();
    const keys = [...storage.values.keys()];
    const unreadableKey = keys[keyIndex % keys.length];

    if (storage instanceof FakeIosStorage) storage.failNextRead(unreadableKey);
    else storage.shouldFail = ({ type, key }) => type === 'read' && key === unreadableKey;
    this.stores = await openTestStores({ ...this.stores, storage });
  }
}

function injectWriteFault(storage: FakeStorage, { type, index }: Fault) {
  let operationIndex = 0;
  if (type === 'processKill') {
    storage.stopAfter(index);
  } else if (type === 'fullDisk') {
    storage.shouldFail = (operation) => operation.type === 'write' && operationIndex++ >= index;
  } else if (type === 'failedWrite') {
    storage.shouldFail = (operation) => operation.type !== 'read' && operationIndex++ === index;
  }
}

function getExpectedState(model: Model) {
  return { records: sortRecordsById(model), rows: getListRows(model), drafts: model.drafts };
}

async function readState(stores: TestStores) {
  const rows = stores.recordStore.index
    .getSnapshot()
    .entries.map(({ patient, lastVisitDate, noteCount }) => ({
      patient,
      lastVisitDate,
      noteCount,
    }));
  const drafts = stores.draftStore.drafts.getSnapshot();
  return { records: await readRecords(stores), rows, drafts };
}
