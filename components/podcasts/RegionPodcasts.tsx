export function RegionPodcasts(_: { regionId: string }) {
  return null;
}
