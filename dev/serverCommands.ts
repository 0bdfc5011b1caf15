export const MANAGE_COMMAND = 'poetry -C server run python -m dev.manage';

export function createApiCommand(port: number) {
  return {
    name: 'api',
    command: `poetry -C server run uvicorn dev.api:app --port ${port} --log-level warning`,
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
