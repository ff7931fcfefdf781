import { NewerDataError } from '@shared/database/migrate';
import type { Runtime } from '@shared/hooks/useServices';
import { openDevice } from '@shared/platform/device';
import type { Api } from '@termite/domain';
import { useCallback, useEffect, useState } from 'react';
import { resumeSession } from '../signIn/session';
import type { TroubleKind } from './Trouble';

/** Opens the records and the last session. Neither needs a signal. */
export function useLaunch(api: Api): { runtime?: Runtime; trouble?: TroubleKind; retry(): Promise<void> } {
  const [state, setState] = useState<{ runtime?: Runtime; trouble?: TroubleKind }>({});
  const launch = useCallback(async () => {
    try {
      const device = await openDevice(() => setState({ trouble: 'otherTab' }));
      await resumeSession(device);
      setState({ runtime: { device, api } });
    } catch (error) {
      setState({ trouble: error instanceof NewerDataError ? 'newerData' : 'cannotOpen' });
    }
  }, [api]);
  useEffect(() => void launch(), [launch]);
  return { ...state, retry: launch };
}
