// A browser's media keys reach the story through its media session, and need no notification.

export function listenToTourControls(): void {}

export function showTourControls(): void {}
