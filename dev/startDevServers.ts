import concurrently from 'concurrently';

import { FAKE_SERVER_PORT } from './fakes/fakeServerSwitches';

const METRO_PORT = 8081;
const PREVIEW_PORT = 5173;

const host = process.env.HOST ?? '127.0.0.1';

console.log(`
  Browser preview  http://${host}:${PREVIEW_PORT}
  Metro            http://${host}:${METRO_PORT}
  Fake server      http://${host}:${FAKE_SERVER_PORT}
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'tsx dev/fakeServer/index.ts', env: { HOST: host } },
    {
      name: 'metro',
      command: `react-native start --host ${host} --port ${METRO_PORT} --no-interactive`,
    },
    {
      name: 'preview',
      command: `vite --config dev/preview/vite.config.mts --host ${host} --port ${PREVIEW_PORT} --strictPort`,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
