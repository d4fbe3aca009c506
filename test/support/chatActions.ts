import type { TestApp } from './renderApp';

export const COMPOSER_LABEL = 'Write a message';

export async function sendChatMessage(
  app: TestApp,
  body: string,
): Promise<void> {
  await app.fill(COMPOSER_LABEL, body);
  await app.press('Send');
}
