import { contentOf, memoryStorage } from '../../test/adapters';
import { openStore, recordsShown } from '../../test/openStore';
import records from './samples/version-1.records.json';
import stored from './samples/version-1.stored.json';

// What a released version stored, and the records in it. Neither file may ever be regenerated.

test('format version 1 opens whole, and opening it writes nothing', async () => {
  const storage = memoryStorage(stored);
  const { shots, sessions, ...rest } = recordsShown(await openStore(storage));
  const rowsOf = (items, { fields }) => items.map((item) => fields.map((field) => item[field]));
  expect(rowsOf(shots, records.shots)).toEqual(records.shots.rows);
  expect(rowsOf(sessions, records.sessions)).toEqual(records.sessions.rows);
  expect(rest).toEqual(records.rest);
  expect(contentOf(storage)).toEqual(stored);
});
