const EMAIL_PATTERN = /^[^\s@<>,;:]+@[^\s@<>,;:]+\.[^\s@<>,;:.]{2,}$/;
/** Contact cards and chat apps copy zero-width and direction marks with an address. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Returns the address in lower case, or null. Accepts the forms that mail programs copy. */
export function parseEmail(text: string): string | null {
  const address = text
    .replace(INVISIBLE_CHARACTERS, '')
    .trim()
    .toLowerCase()
    .replace(/[\s.,;]+$/, '')
    .replace(/^([^<>@]*|"?[^\s<>,;]+"?\s*)<([^<>]*)>$/, '$2')
    .replace(/^mailto:/, '');
  return EMAIL_PATTERN.test(address) ? address : null;
}
