export interface BackgroundWork {
  /** While true, the app keeps working after the phone is locked, for as long as the system allows. */
  setPending(isPending: boolean): void;
}
