export function BookTastingButton(_: { wineryId: string }) {
  return null;
}
