const OWN_RELOAD_RELEASES_WITHIN_MS = 1_000;

let held = false;

/** Only one tab can hold the database. Another waits here until that one is closed. */
export async function claimStorage(onWaiting: () => void): Promise<void> {
  if (held) return;
  // Without this, the browser may clear the records when its disk runs low.
  void navigator.storage.persist();
  const notice = setTimeout(onWaiting, OWN_RELOAD_RELEASES_WITHIN_MS);
  await new Promise<void>((claimed, failed) => {
    const holdUntilClosed = (): Promise<never> => {
      clearTimeout(notice);
      held = true;
      claimed();
      return new Promise(() => undefined);
    };
    navigator.locks.request('records', holdUntilClosed).catch(failed);
  });
}
