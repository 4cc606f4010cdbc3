import { importBackup } from '../../src/backup/importBackup';
import { openTestStores, readRecords, restartStores } from '../testStores';
import { readContent, SAMPLE_BYTES } from './backupFiles';

// Users hold files like this sample, so neither it nor these values may change with the schema.
test('the frozen sample of backup schema 1 is restored with every field', async () => {
  const stores = await openTestStores();

  await importBackup(stores.recordStore, await readContent(SAMPLE_BYTES), 'replace');

  expect(await readRecords(await restartStores(stores))).toMatchObject({
    patients: [
      {
        id: '3f6c1d52-8a4e-4b17-9c2d-5e7a90b1c301',
        name: 'Amélie Laurent',
        fileNumber: 'F-001',
        birthYear: 1968,
        ageYears: 58,
        sex: 'F',
        diagnosis: 'Type 2 diabetes',
        clinicalSummary: 'HbA1c 7.9%.\nReports "tingling" in both feet.',
        managementPlan: 'Metformin 1 g twice daily.',
        status: 'active',
        nextFollowUp: '2027-01-26',
        completedAt: null,
        createdAt: '2026-11-03T09:15:42.118Z',
        updatedAt: '2027-01-05T14:31:07.530Z',
      },
      {
        id: '6d92f0c4-71b5-4e8a-8f36-c2a45d07e903',
        name: '佐藤 葵',
        fileNumber: '',
        birthYear: null,
        ageYears: null,
        sex: null,
        diagnosis: '',
        clinicalSummary: '',
        managementPlan: '',
        status: 'active',
        nextFollowUp: null,
        completedAt: null,
        createdAt: '2027-01-11T16:20:55.004Z',
        updatedAt: '2027-01-11T16:20:55.004Z',
      },
      {
        id: 'b81e47a9-02cd-4f63-a5b8-7d19e6c4f202',
        name: 'يوسف حداد',
        fileNumber: '0042',
        birthYear: 1991,
        ageYears: null,
        sex: 'M',
        diagnosis: 'Distal radius fracture',
        clinicalSummary: '',
        managementPlan: 'Discharged 👍',
        status: 'completed',
        nextFollowUp: '2026-12-14',
        completedAt: '2026-12-14T11:02:00.000Z',
        createdAt: '2026-10-19T08:40:13.907Z',
        updatedAt: '2026-12-14T11:02:00.000Z',
      },
    ],
    notes: [
      {
        id: '0a57be13-c9f2-4d80-b641-93e8d2f5a711',
        patientId: '3f6c1d52-8a4e-4b17-9c2d-5e7a90b1c301',
        visitDate: '2026-12-08',
        text: 'Did not attend.',
        createdAt: '2026-12-08T17:05:21.640Z',
        updatedAt: '2026-12-08T17:05:21.640Z',
      },
      {
        id: '92d1f6b7-3e04-4a9c-9b25-68c7e0d3f413',
        patientId: 'b81e47a9-02cd-4f63-a5b8-7d19e6c4f202',
        visitDate: '2026-12-14',
        text: 'Cast removed. Full range of movement.',
        createdAt: '2026-12-14T11:01:33.862Z',
        updatedAt: '2026-12-14T11:01:33.862Z',
      },
      {
        id: 'e4c8093d-5b6a-42f1-87de-1f30a9b6c812',
        patientId: '3f6c1d52-8a4e-4b17-9c2d-5e7a90b1c301',
        visitDate: '2027-01-05',
        text: 'BP 132/84, 36.8 °C.\n\tFoot check normal.',
        createdAt: '2027-01-05T14:31:07.530Z',
        updatedAt: '2027-01-06T08:12:49.275Z',
      },
    ],
  });
});
