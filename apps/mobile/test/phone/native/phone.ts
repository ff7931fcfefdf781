import type { TestConnection } from '../../support/sqlite';

type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Asset {
  uri: string;
  fileName: string | null;
  width: number;
  height: number;
}

const newPhone = () => ({
  /** iOS changes this on every update. */
  home: 'file:///containers/first',
  /** Both by path within `home`. */
  files: new Map<string, Uint8Array>(),
  folders: new Set(['documents', 'cache']),
  diskFull: false,
  database: null as TestConnection | null,
  /** Replaced when the app is killed. */
  process: Symbol(),
  keychain: new Map<string, string>(),
  keychainUnreadable: false,
  cameraPermission: 'undetermined' as PermissionStatus,
  /** What the inspector says when asked. */
  cameraAnswer: 'granted' as PermissionStatus,
  libraryPermission: 'undetermined' as PermissionStatus,
  camera: 'works' as 'works' | 'starting' | 'cannotStart' | 'hangs',
  shotsToRefuse: 0,
  /** What the system's picker or camera returns next. Null is Cancel. */
  toPick: null as Asset[] | null,
  pendingPick: null as { assets: Asset[] } | { code: string; message: string } | null,
  /** Native images and contexts that have not been released. */
  heldInMemory: new Set<object>(),
  network: { isConnected: true, isInternetReachable: true } as {
    isConnected?: boolean;
    isInternetReachable?: boolean;
  },
});

/** Everything outside the app's JavaScript, which the stand-ins in this folder share. It survives a kill. */
export const phone = newPhone();

export function resetPhone() {
  phone.database?.close();
  Object.assign(phone, newPhone());
}
