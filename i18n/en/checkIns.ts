export const checkIns = {
  checkIn: 'Check in',
  checkInAt: 'Check in at {{winery}}',
  visitedToday: 'You were here today',
  lastVisit: 'Last visit: {{day}}',
  saveForLater: 'Save',
  savedForLater: 'Saved',
  waiting: 'Waiting to sync',
  waitingDetail:
    'It’s safe on this phone, and will be sent with its original time once there’s a signal.',
  implausible:
    'This check-in is too far from another, too soon, to count on leaderboards. It stays on your atlas.',
  keepPrivate: 'Keep this visit private',
  privateDetail: 'On your atlas only, and on no leaderboard',
  sharedDetail: 'Friends see the winery and the date',
  locationNeeded: 'Checking in needs your precise location, which is switched off for this app.',
  refusedTitle: 'Not checked in',
  saved: {
    title: 'You’re checked in',
    progress: '{{visited}} of {{listed}} in {{name}}',
    addWine: 'Add a wine',
  },
  tooFar: {
    title: 'Too far away',
    detail: 'You’re {{distance}} from {{winery}}. Come within {{limit}} to check in.',
  },
  already: {
    title: 'Already checked in today',
    detail: '{{winery}} is on your atlas. You can check in here again tomorrow.',
  },
  noFix: {
    title: 'Can’t tell where you are',
    detail: 'Allow precise location, step into the open and try again.',
  },
  sync: {
    refused: 'Your check-in at {{winery}} wasn’t saved: {{reason}}',
    changeRefused: 'A change to your atlas wasn’t saved: {{reason}}',
    earned: 'Your check-in at {{winery}} earned {{badges}}.',
  },
  stays: {
    title: 'Add your stops',
    detail: 'You stopped here without checking in. Only this phone knows, until you do.',
  },
  near: {
    title: 'Near me',
    locateAgain: 'Find my position again',
    here_one: 'You’re here',
    here_other: 'Which one are you at?',
    away: '{{distance}} away',
    noneTitle: 'No cellar door in range',
    none: 'Check in once you reach the winery. It works with no signal.',
    further: 'Nearest cellar doors',
  },
  demo: {
    title: 'Demo: simulated location',
    detail: 'Try check-ins from your desk by pretending to stand at a winery.',
    at: 'The app believes that you’re at {{winery}}.',
    moveHere: 'Put me at this winery',
    pick: 'Put me at a winery',
    stop: 'Use real location',
  },
} as const;
