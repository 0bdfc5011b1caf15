import { execFileSync } from 'node:child_process';
import type { FullConfig } from '@playwright/test';
import axios from 'axios';
import { ServerDriver } from './ServerDriver';
import { startStackOnNewDatabase, type Stack } from './stack';

/** The first answer takes longer than a test's timeouts on a busy machine. */
async function waitForLanguageModels({ apiUrl }: Stack): Promise<void> {
  const { token } = await new ServerDriver(apiUrl).createAccount();
  await axios.post(
    `${apiUrl}/ai/assistant`,
    { message: 'Call Sam tomorrow', locale: 'en-GB', time_zone: 'UTC' },
    { headers: { Authorization: `Bearer ${token}` } },
  );
}

/** Starts one stack per worker here, because Playwright replaces a worker's process after a failed test. */
export default async function startWorkerStacks({
  workers,
}: FullConfig): Promise<() => Promise<unknown>> {
  execFileSync('npx', ['vite', 'build', 'dev/preview'], { stdio: 'inherit' });
  const stacks = await Promise.all(
    Array.from({ length: workers }, () => startStackOnNewDatabase()),
  );
  await Promise.all(stacks.map(waitForLanguageModels));
  process.env.WORKER_STACKS = JSON.stringify(stacks);
  return () => Promise.all(stacks.map(stack => stack.stop()));
}
