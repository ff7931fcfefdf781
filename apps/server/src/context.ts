import type { FastifyBaseLogger } from 'fastify';
import type { Progress } from './jobs/progress';
import type { Settings } from './settings/settings';
import type { FileStore } from './storage/fileStore';
import type { Db } from './storage/tables';
import type { Clock } from './time';

/** What one running server's calls and jobs share. */
export interface Context {
  settings: Settings;
  db: Db;
  files: FileStore;
  clock: Clock;
  log: FastifyBaseLogger;
  progress: Progress;
  /** Aborted when the server begins to stop. */
  stopping: AbortSignal;
}
