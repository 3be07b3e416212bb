import { expect } from '@playwright/test';

import { fetchSentMail, type SentMail } from '../../../dev/outbox';
import { apiUrl } from './environment';

/** Waits until `address` has received `mailCount` messages, and returns the latest. */
export async function waitForMail(address: string, mailCount = 1): Promise<SentMail> {
  const listMail = async () => (await fetchSentMail(apiUrl)).filter(({ to }) => to === address);
  await expect.poll(async () => (await listMail()).length).toBeGreaterThanOrEqual(mailCount);
  return (await listMail()).at(-1)!;
}

export async function waitForMailedCode(address: string, mailCount = 1): Promise<string> {
  const { body } = await waitForMail(address, mailCount);
  const code = body.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`The mail to ${address} has no 6-digit code: ${body}`);
  return code;
}
