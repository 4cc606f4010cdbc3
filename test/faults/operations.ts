import { importBackup } from '../../src/backup/importBackup';
import type { Draft } from '../../src/drafts/draft';
import type { RecordSet } from '../../src/records/recordSet';
import type { FollowUpChange } from '../../src/records/undo';
import type { Stores } from '../../src/shell/openStores';
import { createNoteDraft, createPatientDraft, createPatientFields } from '../factories';
import type { Model, UndoRecord } from './model';
import * as models from './model';

/** Random arguments, of which each operation takes what it needs. */
export interface OperationInput {
  /** Selects a patient, note, draft, backup or change, modulo their count. */
  targetIndex: number;
  name: string;
  text: string;
  date: string;
  nextFollowUp: string | null;
  status: 'active' | 'completed';
}

export interface UndoableChange {
  changes: FollowUpChange[];
  undoRecords: UndoRecord[];
}

export interface OperationContext extends OperationInput {
  model: Model;
  now: number;
  newId: string;
  backups: RecordSet[];
  /** Newest first. */
  undoableChanges: UndoableChange[];
}

export interface Operation {
  /** Rejects unless the change is acknowledged. */
  run(stores: Stores): Promise<unknown>;
  successModel: Model;
  /** By default a failure changes nothing. */
  failureModel?: Model;
  undoRecords?: UndoRecord[];
}

/** Returns undefined when the model has nothing that the operation applies to. */
type OperationBuilder = (context: OperationContext) => Operation | undefined;

const selectItem = <Item>(items: Item[], index: number) => items[index % items.length];

function forPatient(build: (context: OperationContext, id: string) => Operation): OperationBuilder {
  return (context) => {
    const patient = selectItem(context.model.patients, context.targetIndex);
    return patient && build(context, patient.id);
  };
}

function buildAddPatient(context: OperationContext, id: string): Operation {
  const { model, name, status, nextFollowUp, text, now } = context;
  const fields = createPatientFields({ name, status, nextFollowUp, clinicalSummary: text });
  return {
    run: ({ recordStore }) => recordStore.addPatient(id, fields),
    successModel: models.removeRecordDraft(models.putPatient(model, id, fields, now), id),
  };
}

function buildSaveNote(context: OperationContext, patientId: string, id: string): Operation {
  const { model, date, text, nextFollowUp, now } = context;
  const fields = { id, patientId, visitDate: date, text };
  const followUp = nextFollowUp ? { nextFollowUp } : {};
  const savedModel = models.putPatient(
    models.putNote(model, fields, now),
    patientId,
    followUp,
    now,
  );
  return {
    run: ({ recordStore }) => recordStore.saveNote(fields, followUp),
    successModel: models.removeRecordDraft(savedModel, id),
  };
}

function buildSetFollowUp({ model, now }: OperationContext, id: string, followUp: object) {
  const successModel = models.putPatient(model, id, followUp, now);
  return {
    run: ({ recordStore }: Stores) => recordStore.setFollowUp(id, followUp),
    successModel,
    undoRecords: models.getUndoRecords(model, successModel),
  };
}

function buildPutDraft({ model }: OperationContext, draft: Draft): Operation {
  const drafts = [draft, ...model.drafts.filter(({ recordId }) => recordId !== draft.recordId)];
  return {
    run: async ({ draftStore }) => draftStore.putDraft(draft),
    successModel: { ...model, drafts },
  };
}

function buildDraftWrite(model: Model, drafts: Draft[], write: Operation['run']): Operation {
  return {
    async run(stores) {
      await write(stores);
      // A draft write never rejects. It reports a failure through these two statuses.
      const writeStatus = stores.draftStore.writeStatus.getSnapshot();
      const databaseStatus = stores.database.status.getSnapshot();
      if (writeStatus !== 'written' || databaseStatus !== 'ready') {
        throw new Error(`writeStatus is "${writeStatus}", database status "${databaseStatus}"`);
      }
    },
    successModel: { ...model, drafts, storedDrafts: drafts },
    failureModel: { ...model, drafts },
  };
}

function buildImport(mode: 'merge' | 'replace'): OperationBuilder {
  return ({ model, backups, targetIndex }) => {
    const backup = selectItem(backups, targetIndex);
    return {
      run: ({ recordStore }) => importBackup(recordStore, backup, mode),
      successModel: models.mergeBackup(mode === 'merge' ? model : models.EMPTY_MODEL, backup),
    };
  };
}

export const OPERATION_BUILDERS: Record<string, OperationBuilder> = {
  addPatient: (context) => buildAddPatient(context, context.newId),

  editPatient: forPatient(({ model, name, status, now }, id) => ({
    run: ({ recordStore }) => recordStore.editPatient(id, { name, status }),
    successModel: models.removeRecordDraft(models.putPatient(model, id, { name, status }, now), id),
  })),

  deletePatient: forPatient(({ model }, id) => ({
    run: ({ recordStore }) => recordStore.deletePatient(id),
    successModel: models.deletePatient(model, id),
  })),

  setStatus: forPatient((context, id) => buildSetFollowUp(context, id, { status: context.status })),

  setDate: forPatient((context, id) =>
    buildSetFollowUp(context, id, { nextFollowUp: context.nextFollowUp }),
  ),

  addNote: forPatient((context, id) => buildSaveNote(context, id, context.newId)),

  editNote(context) {
    const note = selectItem(context.model.notes, context.targetIndex);
    return note && buildSaveNote(context, note.patientId, note.id);
  },

  deleteNote({ model, targetIndex }) {
    const note = selectItem(model.notes, targetIndex);
    if (!note) return undefined;
    return {
      run: ({ recordStore }) => recordStore.deleteNote(note.patientId, note.id),
      successModel: models.deleteNote(model, note.id),
    };
  },

  rebookMissedVisit: forPatient(({ model, newId, date, nextFollowUp, now }, patientId) => {
    const fields = { id: newId, patientId, visitDate: date, text: 'Did not attend.' };
    const modelWithNote = models.putNote(model, fields, now);
    const successModel = models.putPatient(modelWithNote, patientId, { nextFollowUp }, now);
    const missedNote = models.findById(successModel.notes, newId);
    return {
      run: ({ recordStore }) => recordStore.rebookMissedVisit(fields, { nextFollowUp }),
      successModel,
      undoRecords: models
        .getUndoRecords(model, successModel)
        .map((undoRecord) => ({ ...undoRecord, missedNote })),
    };
  }),

  moveDay({ model, date, nextFollowUp, now }) {
    if (!nextFollowUp) return undefined;
    const successModel = models.moveDay(model, date, nextFollowUp, now);
    return {
      run: ({ recordStore }) => recordStore.rescheduleDay(date, nextFollowUp),
      successModel,
      undoRecords: models.getUndoRecords(model, successModel),
    };
  },

  undo({ model, undoableChanges, targetIndex, now }) {
    const change = selectItem(undoableChanges.slice(0, 3), targetIndex);
    if (!change) return undefined;
    return {
      run: ({ recordStore }) => recordStore.undo(change.changes),
      successModel: change.undoRecords.reduce(
        (undoneModel, undoRecord) => models.undoChange(undoneModel, undoRecord, now),
        model,
      ),
    };
  },

  merge: buildImport('merge'),
  replaceAll: buildImport('replace'),

  draftNewPatient: (context) =>
    buildPutDraft(context, createPatientDraft({ patientId: context.newId })),

  draftPatientEdit: forPatient((context, patientId) =>
    buildPutDraft(
      context,
      createPatientDraft({ patientId, isNewRecord: false, values: { name: context.name } }),
    ),
  ),

  draftNewNote: forPatient((context, patientId) =>
    buildPutDraft(
      context,
      createNoteDraft({ patientId, recordId: context.newId, values: { text: context.text } }),
    ),
  ),

  flushDrafts: ({ model }) =>
    buildDraftWrite(model, model.drafts, ({ draftStore }) => draftStore.flush()),

  discardDraft({ model, targetIndex }) {
    const draft = selectItem(model.drafts, targetIndex);
    if (!draft) return undefined;
    const otherDrafts = model.drafts.filter((otherDraft) => otherDraft !== draft);
    return buildDraftWrite(model, otherDrafts, ({ draftStore }) =>
      draftStore.discardDraft(draft.recordId),
    );
  },

  saveDraft(context) {
    const newRecordDrafts = context.model.drafts.filter((draft) => draft.isNewRecord);
    const draft = selectItem(newRecordDrafts, context.targetIndex);
    if (!draft) return undefined;
    return draft.kind === 'patient'
      ? buildAddPatient(context, draft.recordId)
      : buildSaveNote(context, draft.patientId, draft.recordId);
  },
};
