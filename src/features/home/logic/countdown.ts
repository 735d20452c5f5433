/** "4:05" below an hour, "23:59:59" from there on. */
export function formatCountdown(seconds: number): string {
  const pad = (value: number) => String(value).padStart(2, "0");
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  const lead = hours > 0 ? `${hours}:${pad(minutes)}` : minutes;
  return `${lead}:${pad(seconds % 60)}`;
}
