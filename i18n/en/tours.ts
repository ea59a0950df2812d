export const tours = {
  add: 'Add to tour',
  added: 'In your tour',
  removeLabel: 'In your tour. Remove it',
  full: 'A tour has at most {{count}} stops.',
} as const;
