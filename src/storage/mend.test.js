import { seed } from '../../scripts/replay';
import { memoryStorage } from '../../test/adapters';
import { evenKicks, historyWith, session } from '../../test/histories';
import { openStore, recordsShown } from '../../test/openStore';
import * as redux from '../redux';
import { ROOT_KEY } from './format';
import { PAGE_SIZE } from './log';

// Carrying on after more than one thing has gone wrong.

const [INDEX, SESSIONS] = [0, 2];
const SESSION_PAGE = 'penalties:sessions:0:a';
const sessionsOf = (count, shots) => Array(count).fill(session(evenKicks(shots, 1)));
const storageWith = async (sessions) => memoryStorage(await seed(historyWith(sessions)));

function damageLine({ values }, line) {
  const lines = values.get(ROOT_KEY).split('\n');
  lines[line] += '!';
  values.set(ROOT_KEY, lines.join('\n'));
  return values.get(ROOT_KEY);
}

async function carriedOn(storage) {
  const store = await openStore(storage);
  await store.dispatch(redux.reopenStorage({ carryOn: true }));
  return store;
}

test('with the index lost, the pages past a missing one are still found', async () => {
  const storage = await storageWith(sessionsOf(4, PAGE_SIZE));
  storage.values.delete('penalties:shots:1:a');
  damageLine(storage, INDEX);
  expect(recordsShown(await carriedOn(storage)).shots).toHaveLength(3 * PAGE_SIZE);
});

test('each damaged root is kept, not only the last', async () => {
  const storage = await storageWith(sessionsOf(1, 3));
  const first = damageLine(storage, INDEX);
  await carriedOn(storage);
  const second = damageLine(storage, SESSIONS);
  await carriedOn(storage);
  expect([...storage.values.values()]).toEqual(expect.arrayContaining([first, second]));
});

test('with the newest sessions lost, the next one does not take the id of the open one', async () => {
  const storage = await storageWith([
    ...sessionsOf(2, 3),
    session(evenKicks(3, 1), { open: true }),
  ]);
  damageLine(storage, SESSIONS);
  const store = await carriedOn(storage);
  await store.dispatch(redux.deleteSession('3'));
  await store.dispatch(redux.startSession({ pressure: false }));
  expect(recordsShown(store).openSession.id).toBe('4');
});

test('a session that a stray page has as finished is not open as well', async () => {
  const storage = await storageWith([session(evenKicks(3, 1), { open: true })]);
  const { values } = await storageWith(sessionsOf(PAGE_SIZE + 1, 1));
  storage.values.set(SESSION_PAGE, values.get(SESSION_PAGE));
  damageLine(storage, INDEX);
  const { sessions, openSession } = recordsShown(await carriedOn(storage));
  expect([sessions[0].id, openSession]).toEqual(['1', null]);
});
