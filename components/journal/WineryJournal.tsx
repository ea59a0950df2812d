export function WineryJournal(_: { wineryId: string }) {
  return null;
}
