import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { createTracker } from './analytics';

let server;
let requests;

async function listen(answer) {
  requests = [];
  server = createServer(async (request, response) => {
    requests.push(JSON.parse(await text(request)));
    answer(response);
    server.emit('handled', request);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}/events`;
}

beforeEach(() => jest.spyOn(global, 'fetch'));
afterEach(() => {
  jest.restoreAllMocks();
  server?.close().closeAllConnections();
});

/** Waits for the first request to end, and for any retry to have begun. */
async function requestEnds() {
  const [ending] = await Promise.allSettled([fetch.mock.results[0].value]);
  await new Promise((resolve) => setTimeout(resolve, 50));
  return ending;
}

test('with no endpoint, nothing is sent', () => {
  createTracker(undefined)('session_finished', { shots: 3 });
  expect(fetch).not.toHaveBeenCalled();
});

test.each([204, 503])('an event is posted once when the answer is %i', async (status) => {
  const track = createTracker(await listen((response) => response.writeHead(status).end()));
  expect(track('session_finished', { shots: 3, goals: 2 })).toBeUndefined();
  await requestEnds();
  expect(requests).toEqual([{ name: 'session_finished', props: { shots: 3, goals: 2 } }]);
});

test('a server that never answers is given up on, with no retry', async () => {
  createTracker(await listen(() => {}), 100)('milestone_unlocked', { unlocked: 1 });
  expect((await requestEnds()).reason.name).toBe('AbortError');
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('a server that has gone drops the event, with no retry', async () => {
  const track = createTracker(await listen(() => {}));
  await once(server.close(), 'close');
  track('milestone_unlocked', { unlocked: 1 });
  expect((await requestEnds()).status).toBe('rejected');
  expect(fetch).toHaveBeenCalledTimes(1);
});
