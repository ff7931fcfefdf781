import { tell } from '@store/dialog';
import { useRef, useState } from 'react';
import { t } from '../i18n';
import { describeError } from '../i18n/describe';

export function showError(error: unknown): void {
  void tell(t('problem.title'), describeError(error));
}

/** Wraps what a tap does. While it is still running, further taps do nothing; if it fails, a dialog says why. */
export function useAction(action: () => unknown): { run(): void; running: boolean } {
  const [running, setRunning] = useState(false);
  const busy = useRef(false);
  const mark = (value: boolean): void => {
    busy.current = value;
    setRunning(value);
  };
  const run = (): void => {
    if (busy.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    mark(true);
    result.catch(showError).finally(() => mark(false));
  };
  return { run, running };
}
