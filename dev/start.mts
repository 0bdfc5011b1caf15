import { spawnSync } from 'node:child_process';
import concurrently from 'concurrently';
import { listServerCommands, MANAGE_COMMAND } from './serverCommands';

const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 5173;
const API_URL = `http://127.0.0.1:${API_PORT}`;

const { status } = spawnSync(`${MANAGE_COMMAND} prepare`, {
  shell: true,
  stdio: 'inherit',
});
if (status !== 0) {
  process.exit(1);
}

console.log(`
  App preview  http://127.0.0.1:${PREVIEW_PORT}
  Outbox       ${API_URL}/dev/outbox
  API          ${API_URL}
  Metro        http://127.0.0.1:${METRO_PORT}

  Sign in as maya@example.com, or with any new address. The code appears in the outbox.
`);

const { result } = concurrently(
  [
    ...listServerCommands(API_PORT),
    {
      name: 'metro',
      command: `react-native start --host 127.0.0.1 --port ${METRO_PORT} --no-interactive`,
    },
    {
      name: 'preview',
      command: `vite dev/preview --port ${PREVIEW_PORT} --strictPort`,
      env: { API_URL },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);
result.catch(() => {
  process.exitCode = 1;
});
