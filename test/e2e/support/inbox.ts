import { expect } from '@playwright/test';
import type { InboxMessage } from '../../../dev/inbox/InboxMessage';
import { INBOX_URL } from './servers';

const POLL_INTERVALS_MS = [25, 50, 100];

export async function listMessages(email: string): Promise<InboxMessage[]> {
  const response = await fetch(`${INBOX_URL}/messages`);
  const messages: InboxMessage[] = await response.json();
  return messages.filter(({ to }) => to.toLowerCase() === email.toLowerCase());
}

async function listSignInCodes(email: string): Promise<string[]> {
  const messages = await listMessages(email);
  return messages.flatMap(({ text }) => text.match(/(?<![\w-])\d{6}\b/) ?? []);
}

/** Runs `requestCode`, and returns the sign-in code that is mailed to `email` as a result. */
export async function receiveSignInCode(
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const previousCount = (await listSignInCodes(email)).length;
  await requestCode();
  await expect
    .poll(() => listSignInCodes(email), { intervals: POLL_INTERVALS_MS })
    .toHaveLength(previousCount + 1);
  return (await listSignInCodes(email))[previousCount];
}
