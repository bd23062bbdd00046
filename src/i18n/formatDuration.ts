/** Formats seconds as minutes and seconds, rounded down: 65.9 is "1:05". */
export function formatDuration(durationSec: number): string {
  const seconds = String(Math.floor(durationSec % 60)).padStart(2, '0');
  return `${Math.floor(durationSec / 60)}:${seconds}`;
}
