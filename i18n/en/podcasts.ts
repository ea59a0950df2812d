export const podcasts = {
  allRegions: 'All regions',
  empty: { title: 'No episodes yet', message: 'Podcasts from the regions will show here.' },
  members: 'Members',
  left: '{{time}} left',
  play: 'Play {{title}}',
  pause: 'Pause {{title}}',
  unlock: '{{title}}, for members',
  back: 'Back {{seconds}}\u00a0s',
  forward: 'Skip {{seconds}}\u00a0s',
  progress: 'Position in the episode',
  failed: 'The episode stopped. Check your connection and press play.',
} as const;
