import type { Inspector } from '@shared/services/inspectors';
import type { OpenFinding } from '@shared/services/recovery';
import { create } from 'zustand';

interface SessionState {
  inspector: Inspector | null;
  /** Null once the server has ended the session. The inspector's records stay open. */
  token: string | null;
  /** Shows Sign-in although an inspector is known. */
  renewing: boolean;
  /** The finding that was being edited when the app last stopped. */
  resume?: OpenFinding;
}

export const useSession = create<SessionState>(() => ({ inspector: null, token: null, renewing: false }));
