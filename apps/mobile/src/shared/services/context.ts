import type { Size } from '@termite/domain';
import type { Database } from '../database/database';
import type { Serial } from '../utils/serial';

/** The app's own files, by paths relative to its documents folder. */
export interface FileStore {
  /** Takes over a file that the camera or the picker left in a temporary place. */
  takeIn(sourceUri: string, path: string): Promise<void>;
  read(path: string): Promise<Uint8Array>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing if there is no such file. */
  remove(path: string): Promise<void>;
  namesIn(folder: string): Promise<string[]>;
}

export interface Rendition {
  /** Ends in .jpg or .png, which sets the format. */
  path: string;
  longEdge: number;
}

/**
 * Writes upright copies of a stored picture, never enlarged and without its metadata, and gives
 * the size of the first. Throws a Refusal, `unreadablePicture`, if it cannot be decoded.
 */
export type Resize = (sourcePath: string, renditions: [Rendition, ...Rendition[]]) => Promise<Size>;

/** What services need of a phone. Node can supply the same, so the real services run in tests. */
export interface Device {
  db: Database;
  files: FileStore;
  resize: Resize;
  /** Resizing and file clean-up take turns here, away from the database queue that typing uses. */
  pictureWork: Serial;
  now(): Date;
  timeZone(): string;
  newId(): string;
}

/** A device, as one inspector sees it. */
export interface Context extends Device {
  inspectorId: string;
}

export type RefusalReason =
  | 'locked'
  | 'gone'
  | 'findingLimit'
  | 'photoLimit'
  | 'inspectionPhotoLimit'
  | 'strokeLimit'
  | 'markLimit'
  | 'paymentLimit'
  | 'unreadablePicture'
  | 'priceExists'
  | 'categoryExists'
  | 'categoryArchived'
  | 'cannotCover'
  | 'needsTitle'
  | 'needsRecipient'
  | 'costToFix'
  | 'paymentVoided'
  | 'notReady'
  | 'cannotReopen';

/** A change that the rules do not allow. Nothing was written. */
export class Refusal extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(reason);
    this.reason = reason;
  }
}

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Refusal('gone');
  return row;
}
