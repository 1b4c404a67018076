/** Starts the app anew, from the deep link `path`. Stored data is kept. */
export function restartApp(path = '/') {
  window.location.replace(path);
}
