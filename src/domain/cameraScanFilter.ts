/** Longer than the 2 s after which the camera reports a code that stays in view. */
const REPEAT_WINDOW_MS = 3000;

/** Returns a predicate that accepts a code once, and again only after it has left the camera's view. */
export function createCameraScanFilter(): (code: string, timeMs: number) => boolean {
  const lastReportTimes = new Map<string, number>();
  return (code, timeMs) => {
    const lastReportTime = lastReportTimes.get(code);
    lastReportTimes.set(code, timeMs);
    return lastReportTime === undefined || timeMs - lastReportTime > REPEAT_WINDOW_MS;
  };
}
