import * as fc from 'fast-check';

import { createPatient } from '../../test/factories';
import { createEntry, sortEntries } from './patientEntry';
import { createIndex, updateIndex } from './patientIndex';

// Few ids, names and dates, so that changes are adjacent and many keep their sort key.
const patientId = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f');
const fields = fc.record({
  name: fc.constantFrom('Bell', 'Okafor'),
  nextFollowUp: fc.constantFrom('2027-01-12', '2027-01-13', null),
});
const commit = fc.dictionary(patientId, fc.option(fields, { freq: 3 }));

function createChanges(fieldsById) {
  return new Map(
    Object.entries(fieldsById).map(([id, overrides]) => {
      const patient = createPatient({ id, ...overrides });
      return [id, overrides && createEntry({ patient, lastVisitDate: null, noteCount: 0 })];
    }),
  );
}

test('after any additions, changes and deletions, the entries equal a full sort', () => {
  fc.assert(
    fc.property(fc.array(commit), (commits) => {
      const entriesById = new Map();
      let index = createIndex(new Map(), null);

      for (const changes of commits.map(createChanges)) {
        index = updateIndex(index, changes, 'version');
        changes.forEach((entry, id) => entriesById.set(id, entry));
      }

      expect(index.entries).toEqual(sortEntries([...entriesById.values()].filter(Boolean)));
    }),
  );
});
