export const map = {
  you: 'You are here',
  zoomOut: 'Zoom out',
  linkFailed: 'That link can’t be opened on this device.',
  apps: { apple: 'Apple Maps', google: 'Google Maps', waze: 'Waze' },
} as const;
