export const members = {
  title: 'Memberships',
  intro: 'Give a membership to an existing account. It starts when any current one ends.',
  term: 'Term',
  terms: { monthly: 'One month', yearly: 'One year' },
  grant: 'Grant membership',
  granted: 'The membership was granted.',
  empty: 'No granted memberships are running',
  person: 'Person',
  until: 'Until',
  takeBack: 'Take back',
  takeBackWarning: 'This grant ends now. Any other membership that they have stays.',
  takenBack: 'The grant was taken back.',
} as const;
