/** A phone runs one copy of the app, so its storage is always free to use. */
export const claimStorage: (onWaiting: () => void) => Promise<void> = () => Promise.resolve();
