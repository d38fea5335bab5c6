function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** "0:07", "12:05" or "1:02:05" */
export function formatPlaybackTime(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(Math.floor(totalSeconds) % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
