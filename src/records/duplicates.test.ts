import { createEntries } from '../../test/factories';
import { findSameFileNumber, findSameName } from './duplicates';

describe('duplicates', () => {
  const entries = createEntries(
    { id: 'amelie', name: 'Amélie Laurent', fileNumber: 'F-001 ' },
    { id: 'bell', name: 'Bell', fileNumber: ' ' },
  );

  test.each([
    ['matches trimmed and without case', ' f-001', 'other', 'amelie'],
    ['does not match part of another', 'F-00', 'other', undefined],
    ['does not match when blank', '', 'other', undefined],
    ['does not match the patient being edited', 'F-001', 'amelie', undefined],
  ])('a file number %s', (_title, fileNumber, excludedId, expectedId) => {
    expect(findSameFileNumber(entries, fileNumber, excludedId)?.id).toBe(expectedId);
  });

  test.each([
    ['matches without case, accents or extra spaces', ' amelie  LAURENT ', 'other', 'amelie'],
    ['matches in another word order', 'Laurent, Amélie', 'other', 'amelie'],
    ['does not match part of another', 'Amélie', 'other', undefined],
    ['does not match when blank', ' ', 'other', undefined],
    ['does not match the patient being edited', 'Bell', 'bell', undefined],
  ])('a name %s', (_title, name, excludedId, expectedId) => {
    expect(findSameName(entries, name, excludedId)?.id).toBe(expectedId);
  });
});
