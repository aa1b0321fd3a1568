import { runEntryPoint } from '../../server/runEntryPoint';
import { FAKE_SERVER_PORT } from '../fakes/fakeServerSwitches';
import { startFakeServer } from './startFakeServer';

runEntryPoint(async () => {
  const server = await startFakeServer({
    host: process.env.HOST ?? '127.0.0.1',
    port: FAKE_SERVER_PORT,
  });
  console.log(`Fake server listening at ${server.url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => runEntryPoint(() => server.close()));
  }
});
