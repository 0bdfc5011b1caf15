export const MANAGE_COMMAND = 'poetry -C server run python -m dev.manage';

// Longer than any client's idle timeout, so that the server never closes a connection that a client is about to reuse.
const KEEP_ALIVE_SECONDS = 600;

export function createApiCommand(port: number) {
  return {
    name: 'api',
    command: `poetry -C server run uvicorn dev.api:app --port ${port} --timeout-keep-alive ${KEEP_ALIVE_SECONDS} --log-level warning`,
  };
}

/** The processes of one development server, in the format of `concurrently`. */
export function listServerCommands(apiPort: number) {
  return [
    createApiCommand(apiPort),
    {
      name: 'scheduler',
      command: 'poetry -C server run python -m dev.scheduler',
    },
    {
      name: 'worker',
      command:
        'poetry -C server run -- celery --quiet --app dev.worker worker --pool threads --concurrency 8 --loglevel warning',
    },
  ];
}
