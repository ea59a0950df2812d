export const settings = {
  profile: {
    title: 'Profile',
    displayName: 'Name',
    displayNameHint: 'Friends and the concierge see it.',
  },
  privacy: {
    title: 'Privacy',
    hide: 'Hide from leaderboards',
    hideDetail: 'You get no row and no rank.',
    share: 'Share journal by default',
    shareDetail: 'New entries start as shared with friends.',
  },
  tours: {
    title: 'On tour',
    ducking: 'Lower other audio',
    duckingDetail: 'Music gets quieter under each story, then comes back.',
    directions: 'Spoken directions',
    units: 'Units',
    metric: 'Kilometres',
    imperial: 'Miles',
  },
  signOut: {
    action: 'Sign out',
    question: 'Sign out?',
    message: 'You will need a new code to sign in again.',
    unsent_one: '1 change has not synced. It waits on this phone until you sign in again.',
    unsent_other:
      '{{count}} changes have not synced. They wait on this phone until you sign in again.',
  },
  credits: {
    title: 'Credits',
    version: 'Wine Tour Guide {{version}}',
    openStreetMap: {
      title: '© OpenStreetMap contributors',
      detail: 'Roads and winery positions, under the Open Database Licence (ODbL).',
    },
    openMapTiles: { title: '© OpenMapTiles', detail: 'Some road data, under CC BY 4.0.' },
    naturalEarth: {
      title: 'Natural Earth',
      detail: 'Coastlines and borders, in the public domain.',
    },
    valhalla: { title: 'Valhalla', detail: 'Routing, under the MIT licence.' },
    sourceSerif: { title: 'Source Serif 4', detail: 'By Adobe, under the SIL Open Font Licence.' },
    narration: {
      title: 'Sample narration',
      detail:
        'The sample stories and podcasts were written by a language model and are read by a synthetic voice. No winery has endorsed them.',
    },
  },
  deletion: {
    title: 'Delete account',
    now: 'You are signed out everywhere and hidden from friends and leaderboards at once. Open tasting requests are cancelled.',
    later:
      'Within {{days}} days we erase your journal, photos, check-ins, tours, posts, messages and contact details. Records of payments stay, with no name.',
    membership: 'Your membership ends with the account. Cancel any subscription in your app store.',
    bookings: 'Your future bookings',
    refund: 'Will be cancelled, and {{amount}} refunded.',
    noRefund: 'Will be cancelled with no refund, as it starts too soon.',
    unpaid: 'Will be cancelled. Nothing was paid.',
    action: 'Delete my account',
    question: 'Delete your account for good?',
    message: 'This cannot be undone.',
    confirm: 'Delete for good',
    done: 'Your account has been deleted.',
  },
} as const;
