/** `4:18`, or `1:04:18` from one hour. */
export function formatOffset(offsetMs: number): string {
  const totalSeconds = Math.floor(Math.max(0, offsetMs) / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = `${Math.floor(totalSeconds / 60) % 60}`;
  const seconds = `${totalSeconds % 60}`.padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** The inverse of `formatOffset`. */
export function parseOffset(text: string): number {
  return text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0) * 1000;
}
