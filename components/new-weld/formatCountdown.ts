/** Formats seconds as `m:ss`. Negative values give `0:00`. */
export function formatCountdown(seconds: number): string {
  const wholeSeconds = Math.max(Math.ceil(seconds), 0);
  const remainder = String(wholeSeconds % 60).padStart(2, '0');
  return `${Math.floor(wholeSeconds / 60)}:${remainder}`;
}
