import { exec } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import concurrently from 'concurrently';
import { createApiProxy } from '../../dev/preview/apiProxy.mts';
import { listServerCommands, MANAGE_COMMAND } from '../../dev/serverCommands';

const STARTUP_TIMEOUT_MS = 180_000;

export interface Server {
  apiUrl: string;
  stop(): Promise<void>;
}

export interface Stack extends Server {
  instanceName: string;
  previewUrl: string;
}

export async function runManageCommand(
  instanceName: string,
  command: 'prepare' | 'drop',
  settings: Record<string, string> = {},
): Promise<void> {
  await promisify(exec)(`${MANAGE_COMMAND} ${command}`, {
    env: { ...process.env, INSTANCE_NAME: instanceName, ...settings },
  });
}

/** Starts server processes on the database `instanceName`. */
export async function startServer(
  instanceName: string,
  listCommands: typeof listServerCommands,
  settings: Record<string, string> = {},
): Promise<Server> {
  const apiPort = await findFreePort();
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
  await expect(() => fetch(`${apiUrl}/dev/clock`)).toPass({
    timeout: STARTUP_TIMEOUT_MS,
  });

  return {
    apiUrl,
    async stop() {
      commands.forEach(command => command.kill('SIGKILL'));
      await exited;
    },
  };
}

/** Starts a server, and a preview that calls its API. */
export async function startStack(
  instanceName: string,
  listCommands = listServerCommands,
  settings?: Record<string, string>,
): Promise<Stack> {
  const [server, { preview }] = await Promise.all([
    startServer(instanceName, listCommands, settings),
    import('vite'),
  ]);
  const previewPort = await findFreePort();
  const previewServer = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir: 'build/preview' },
    preview: {
      host: '127.0.0.1',
      port: previewPort,
      strictPort: true,
      // Vite would otherwise compress the bundle again for every page load.
      headers: { 'Content-Encoding': 'identity' },
      proxy: createApiProxy(server.apiUrl),
    },
  });

  return {
    instanceName,
    apiUrl: server.apiUrl,
    previewUrl: `http://127.0.0.1:${previewPort}`,
    async stop() {
      await Promise.all([server.stop(), previewServer.close()]);
    },
  };
}

/** `settings` are environment variables of the server. Stopping the stack drops its database. */
export async function startStackOnNewDatabase(
  settings?: Record<string, string>,
): Promise<Stack> {
  const instanceName = `belfry_e2e_${randomBytes(4).toString('hex')}`;
  await runManageCommand(instanceName, 'prepare', { IS_DURABLE: 'false' });
  const stack = await startStack(instanceName, listServerCommands, {
    MIN_POLL_SECONDS: '0.4',
    ...settings,
  });
  return {
    ...stack,
    async stop() {
      await stack.stop();
      await runManageCommand(instanceName, 'drop');
    },
  };
}

async function findFreePort(): Promise<number> {
  const { default: getPort } = await import('get-port');
  return getPort({ host: '127.0.0.1' });
}
