import { execSync } from 'node:child_process';
import { expect } from '@playwright/test';
import concurrently from 'concurrently';
import { createApiProxy } from '../../dev/preview/apiProxy.mts';
import { listServerCommands, MANAGE_COMMAND } from '../../dev/serverCommands';

const STARTUP_TIMEOUT_MS = 90_000;

export interface Stack {
  instanceName: string;
  apiUrl: string;
  previewUrl: string;
  stop(): Promise<void>;
}

export function runManageCommand(
  instanceName: string,
  command: 'prepare' | 'drop',
): void {
  execSync(`${MANAGE_COMMAND} ${command}`, {
    env: { ...process.env, INSTANCE_NAME: instanceName },
    stdio: 'inherit',
  });
}

/** Starts server processes on the database `instanceName`, and a preview that calls their API. */
export async function startStack(
  instanceName: string,
  listCommands = listServerCommands,
  settings: Record<string, string> = {},
): Promise<Stack> {
  const [{ default: getPort }, { preview }] = await Promise.all([
    import('get-port'),
    import('vite'),
  ]);
  const [apiPort, previewPort] = [
    await getPort({ host: '127.0.0.1' }),
    await getPort({ host: '127.0.0.1' }),
  ];
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const env = {
    INSTANCE_NAME: instanceName,
    PUBLIC_URL: apiUrl,
    GATEWAY_CHANNELS: '[]',
    ...settings,
  };
  const { commands, result } = concurrently(
    listCommands(apiPort).map(command => ({ ...command, env })),
    { raw: true },
  );
  const exited = Promise.allSettled([result]);
  const previewServer = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir: 'build/preview' },
    preview: {
      host: '127.0.0.1',
      port: previewPort,
      strictPort: true,
      proxy: createApiProxy(apiUrl),
    },
  });
  await expect(() => fetch(`${apiUrl}/dev/clock`)).toPass({
    timeout: STARTUP_TIMEOUT_MS,
  });

  return {
    instanceName,
    apiUrl,
    previewUrl: `http://127.0.0.1:${previewPort}`,
    async stop() {
      commands.forEach(command => command.kill('SIGKILL'));
      await Promise.all([exited, previewServer.close()]);
    },
  };
}
