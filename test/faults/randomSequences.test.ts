import * as fc from 'fast-check';

import { createNote, createPatient, generateId } from '../factories';
import { createPatientInSamePartitions } from '../partitionCollision';
import { OPERATION_BUILDERS } from './operations';
import { PLATFORMS } from './platforms';
import { Simulation } from './simulation';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 200);
const TIMEOUT_MS = 30_000 + SEQUENCE_COUNT * 500;
const MAX_STEP_COUNT = 50;

const patients = ['ada', 'bea', 'cy'].map((name) =>
  createPatient({ name, nextFollowUp: '2027-01-12', updatedAt: '2027-01-12T15:00:00+05:00' }),
);
const initialBackup = {
  patients,
  notes: [...patients.map(({ id }) => id), generateId()].map((id) => createNote({ patientId: id })),
};

// All records share three partitions, so a write that harms its neighbors is noticed.
const newIds = Array.from(
  { length: MAX_STEP_COUNT },
  (_, index) => createPatientInSamePartitions(patients[index % patients.length]).id,
);

const date = fc.constantFrom('2027-01-11', '2027-01-12', '2027-01-13');
const operationNames = [...Object.keys(OPERATION_BUILDERS), 'export', 'restart', 'reload'];
const frequentOperationNames = ['addPatient', 'addNote', 'undo', 'flushDrafts', 'reload'];

const step = fc.record({
  operationName: fc.constantFrom(...operationNames, ...frequentOperationNames),
  input: fc.record({
    targetIndex: fc.nat(11),
    name: fc.constantFrom('ada', 'bea', 'cy'),
    // iOS stores the last one in a file, and the others inline.
    text: fc.constantFrom('Stable.', '"مستقر"\n😀', 'Long note. '.repeat(100)),
    date,
    nextFollowUp: fc.option(date),
    status: fc.constantFrom('active', 'active', 'completed'),
  }),
  elapsedMilliseconds: fc.constantFrom(0, 1000, 86_400_000, -3_600_000),
  fault: fc.option(
    fc.record({
      type: fc.constantFrom('failedWrite', 'fullDisk', 'processKill', 'readError'),
      index: fc.oneof(fc.nat(4), fc.nat(16)),
    }),
    { freq: 2 },
  ),
});

// Drafts are then written only by the steps that flush them.
beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test.each(PLATFORMS)(
  'on %s, random operations under faults lose no acknowledged change and keep no partial one',
  async (_platform, Storage) => {
    const sequence = fc.noBias(fc.array(step, { maxLength: MAX_STEP_COUNT, size: 'max' }));

    await fc.assert(
      fc.asyncProperty(sequence, async (steps) => {
        const simulation = await Simulation.start(new Storage(), initialBackup);
        for (const [stepIndex, nextStep] of steps.entries()) {
          await simulation.runStep(nextStep, newIds[stepIndex]);
        }
        await simulation.restartProcess();
        jest.clearAllTimers();
      }),
      { numRuns: Math.ceil(SEQUENCE_COUNT / PLATFORMS.length) },
    );
  },
  TIMEOUT_MS,
);
