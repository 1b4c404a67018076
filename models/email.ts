const EMAIL_PATTERN = /^[^\s@<>,;:]+@[^\s@<>,;:]+\.[^\s@<>,;:.]{2,}$/;

/** Returns the address in lower case, or null. Accepts the forms that mail programs copy. */
export function parseEmail(text: string): string | null {
  const address = text
    .trim()
    .toLowerCase()
    .replace(/^[^<>]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:/, '');
  return EMAIL_PATTERN.test(address) ? address : null;
}
