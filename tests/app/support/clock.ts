/** Moves the phone's clock for the rest of the file: set back, it would stall the cache's writer. */
export function movePhoneClock(byMs: number) {
  const { now } = Date;
  Date.now = () => now() + byMs;
}
