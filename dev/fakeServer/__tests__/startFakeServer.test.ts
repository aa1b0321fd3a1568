import { DEFAULT_FAKE_SERVER_SWITCHES } from '../../fakes/fakeServerSwitches';
import { type FakeServer, startFakeServer } from '../startFakeServer';

let server: FakeServer;

function putSwitches(changes: object) {
  return fetch(`${server.url}/dev/switches`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(changes),
  });
}

beforeEach(async () => {
  server = await startFakeServer({ host: '127.0.0.1', port: 0 });
});

afterEach(() => server.close());

it('changes only the given switches', async () => {
  await putSwitches({ failure: 'offline' });

  expect(await (await fetch(`${server.url}/dev/switches`)).json()).toEqual({
    ...DEFAULT_FAKE_SERVER_SWITCHES,
    failure: 'offline',
  });
});

it('rejects an unknown failure', async () => {
  expect((await putSwitches({ failure: 'flood' })).status).toBe(400);
});

it("allows the preview's cross-origin PUT", async () => {
  const { headers } = await fetch(`${server.url}/dev/switches`, { method: 'OPTIONS' });

  expect(Object.fromEntries(headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-methods': 'GET, PUT',
  });
});

it('forbids caching a snapshot', async () => {
  const { version } = (await (await fetch(`${server.url}/db/version`)).json()) as {
    version: string;
  };

  const { headers } = await fetch(`${server.url}/db/snapshot?version=${version}`, {
    method: 'HEAD',
  });

  expect(headers.get('cache-control')).toBe('no-store');
});
