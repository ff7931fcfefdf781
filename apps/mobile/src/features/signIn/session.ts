import type { Runtime } from '@shared/hooks/useServices';
import { pickedWhileAway } from '@shared/platform/picker';
import { deleteSecret, readSecret, writeSecret } from '@shared/platform/secrets';
import type { Device } from '@shared/services/context';
import { enterAs, leave, signedInInspector, type Inspector } from '@shared/services/inspectors';
import { recover } from '@shared/services/recovery';
import { useSession } from '@store/session';
import { sessionSchema } from '@termite/domain';

const SESSION_KEY = 'session';

// The database says who is signed in and the keychain holds only the token. A keychain can
// outlive a reinstall, or be unreadable after a restore, and neither may hide anyone's records.
async function storedToken({ email }: Inspector): Promise<string | null> {
  try {
    const session = sessionSchema.parse(JSON.parse((await readSecret(SESSION_KEY)) ?? ''));
    return session.email === email ? session.token : null;
  } catch {
    return null;
  }
}

async function open(device: Device, inspector: Inspector, token: string | null): Promise<void> {
  const alreadyOpen = useSession.getState().inspector?.id === inspector.id;
  const resume = alreadyOpen
    ? undefined
    : await recover({ ...device, inspectorId: inspector.id }, await pickedWhileAway());
  useSession.setState({ inspector, token, resume, renewing: false });
}

export async function resumeSession(device: Device): Promise<void> {
  useSession.setState(useSession.getInitialState(), true);
  const inspector = await signedInInspector(device);
  if (inspector) await open(device, inspector, await storedToken(inspector));
}

export async function signIn({ api, device }: Runtime, email: string, code: string): Promise<void> {
  const session = await api.verifyCode(email, code);
  await writeSecret(SESSION_KEY, JSON.stringify(session));
  await open(device, await enterAs(device, session.email), session.token);
}

/** The server no longer knows `token`. A late answer about an older token changes nothing. */
export function expireSession(token: string): void {
  if (useSession.getState().token !== token) return;
  useSession.setState({ token: null, renewing: true });
  deleteSecret(SESSION_KEY).catch(() => undefined);
}

/** Records and waiting sends stay on the phone. With no signal, the server's copy of the token lapses by itself. */
export async function signOut({ api, device }: Runtime): Promise<void> {
  const { token } = useSession.getState();
  await deleteSecret(SESSION_KEY);
  await leave(device);
  useSession.setState(useSession.getInitialState(), true);
  if (token !== null) api.signOut(token).catch(() => undefined);
}
