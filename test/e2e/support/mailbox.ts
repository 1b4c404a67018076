import {expect} from '@playwright/test';

import {
  fetchMessages,
  findLink,
  findSignInCode,
  type MailMessage,
} from '../../../dev/mail';
import {e2eConfig} from '../../../dev/stack/stackConfig';

const listMessages = (email: string) =>
  fetchMessages(e2eConfig.mailboxUrl, email);

/** Runs `sendMail`, then waits for a new message in which `findValue` finds a value. */
async function captureValue(
  email: string,
  findValue: (message: MailMessage) => string | undefined,
  sendMail: () => Promise<unknown>,
): Promise<string> {
  const listValues = async () =>
    (await listMessages(email)).flatMap(message => findValue(message) ?? []);

  const previousCount = (await listValues()).length;
  await sendMail();
  let values: string[] = [];
  await expect
    .poll(async () => (values = await listValues()).length, {
      message: `a new email to ${email}`,
    })
    .toBeGreaterThan(previousCount);
  return values[0] ?? '';
}

export const captureSignInCode = (
  email: string,
  requestCode: () => Promise<unknown>,
) => captureValue(email, findSignInCode, requestCode);

export const captureInviteLink = (
  email: string,
  sendInvite: () => Promise<unknown>,
) => captureValue(email, findLink, sendInvite);
