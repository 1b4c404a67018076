/** An email as the mail sink lists it. */
export type MailMessage = {recipient: string; text: string};

export function findSignInCode(message: MailMessage): string | undefined {
  return message.text.match(/(?:^|\s)(\d{6})\b/)?.[1];
}

export function findLink(message: MailMessage): string | undefined {
  return message.text.match(/https?:\/\/\S+/)?.[0];
}

/** Returns the path at which the preview opens the screen that `link` leads to. */
export function getDeepLinkPath(link: string): string {
  return new URL(link).pathname.replace(/^\/api/, '');
}

/** Returns the newest message first. */
export async function fetchMessages(
  mailboxUrl: string,
  recipient?: string,
): Promise<MailMessage[]> {
  const query = new URLSearchParams(recipient ? {recipient} : {});
  const response = await fetch(`${mailboxUrl}/messages?${query}`);
  if (!response.ok) {
    throw new Error(`The mail sink answered with status ${response.status}`);
  }
  return response.json();
}
