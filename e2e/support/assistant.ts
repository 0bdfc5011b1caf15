import { expect } from '@playwright/test';
import type { AppDriver } from './AppDriver';

/** The first request waits for the server to load its models. */
const REPLY_TIMEOUT_MS = 60_000;

export async function askAssistant(
  app: AppDriver,
  message: string,
): Promise<void> {
  await app.getField('Message').fill(message);
  await app.pressButton('Send');
  await expect(
    app.page.getByRole('progressbar', { name: 'The assistant is replying' }),
  ).toBeHidden({ timeout: REPLY_TIMEOUT_MS });
}

export async function failNextAssistantRequest(app: AppDriver): Promise<void> {
  await app.page.route(
    '**/ai/assistant',
    route => route.fulfill({ status: 503, json: { code: 'ai_unavailable' } }),
    { times: 1 },
  );
}
