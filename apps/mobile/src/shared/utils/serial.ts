export type Serial = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time, in the order given. One that fails does not stop the rest. */
export function createSerial(): Serial {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
