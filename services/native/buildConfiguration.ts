/**
 * The root component's initial props, supplied by MainActivity and AppDelegate.
 * They come from the native build, so JavaScript never calls an SDK that the
 * build left unconfigured.
 */
export type BuildConfiguration = {
  /** Without a trailing slash. A release build accepts only HTTPS. */
  apiUrl: string;
  hasFirebase: boolean;
  hasMapsKey: boolean;
};
