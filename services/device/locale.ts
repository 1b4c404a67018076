export interface LocaleProvider {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  /** An IANA name such as `Europe/Berlin`. */
  getTimeZone(): string;
}
