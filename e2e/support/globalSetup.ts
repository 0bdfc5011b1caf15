import { execFileSync } from 'node:child_process';
import type { FullConfig } from '@playwright/test';
import { startStackOnNewDatabase } from './stack';

/** Starts one stack per worker here, because Playwright replaces a worker's process after a failed test. */
export default async function startWorkerStacks({
  workers,
}: FullConfig): Promise<() => Promise<unknown>> {
  execFileSync('npx', ['vite', 'build', 'dev/preview'], { stdio: 'inherit' });
  const stacks = await Promise.all(
    Array.from({ length: workers }, () => startStackOnNewDatabase()),
  );
  process.env.WORKER_STACKS = JSON.stringify(stacks);
  return () => Promise.all(stacks.map(stack => stack.stop()));
}
