/** Posted by the app's window once `window.cellwright` is defined. */
export const APP_STARTED_MESSAGE = 'cellwright:appStarted';
