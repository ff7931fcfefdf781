import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, sep } from 'node:path';
import type { SqlValue } from '../../src/shared/database/database';
import { openDatabase } from '../../src/shared/database/migrate';
import type { Context, Device } from '../../src/shared/services/context';
import { enterAs, signedInInspector } from '../../src/shared/services/inspectors';
import type { PickedFile } from '../../src/shared/services/photos';
import { finishStagedPhotos } from '../../src/shared/services/pictures';
import { recover } from '../../src/shared/services/recovery';
import { createSerial } from '../../src/shared/utils/serial';
import { resizeIn } from './files';
import { powerOn, type Troubles } from './hardware';

export const DATABASE_FILE = 'app.db';
export const DOCUMENTS = 'documents';
export const INSPECTOR = 'sam@example.com';

/** A phone under Node: a real database and real files in one folder, and a clock that moves only when set. */
export class Phone {
  /** 9:00 in Los Angeles. */
  now = new Date('2026-03-10T16:00:00.000Z');
  timeZone = 'America/Los_Angeles';
  newId: () => string = randomUUID;
  readonly troubles: Troubles = { diskFull: false };
  /** These belong to the current run of the app, and a restart replaces them. */
  device!: Device;
  ctx!: Context;
  private power?: ReturnType<typeof powerOn>;

  constructor(readonly folder = mkdtempSync(join(tmpdir(), 'termite-phone-'))) {
    mkdirSync(join(folder, DOCUMENTS), { recursive: true });
  }

  get isRunning() {
    return this.power?.isAlive() ?? false;
  }

  /** Starts the app, killing it first if it is running. Whoever was signed in still is. */
  async restart() {
    this.kill();
    this.power = powerOn(join(this.folder, DATABASE_FILE), this.pathOf(''), this.troubles);
    const { connection, files } = this.power;
    this.device = {
      db: await openDatabase(connection),
      files,
      resize: resizeIn(files),
      pictureWork: createSerial(),
      now: () => this.now,
      timeZone: () => this.timeZone,
      newId: () => this.newId(),
    };
    const inspector = await signedInInspector(this.device);
    if (inspector) this.ctx = { ...this.device, inspectorId: inspector.id };
  }

  /** Restarts, then repairs what the kill left as the app does at launch. Gives the finding that reopens. */
  async relaunch(picked: PickedFile[] = []) {
    await this.restart();
    const open = await recover(this.ctx, picked);
    await finishStagedPhotos(this.ctx);
    return open;
  }

  async signIn(email: string) {
    this.ctx = { ...this.device, inspectorId: (await enterAs(this.device, email)).id };
    return this.ctx;
  }

  kill() {
    this.power?.kill();
  }

  /** Kills the app once `steps` more SQL statements and file operations have been let through. */
  killAfter(steps: number, then = (_step: string) => {}) {
    this.troubles.beforeStep = (step) => {
      if (steps-- > 0) return;
      this.troubles.beforeStep = undefined;
      this.kill();
      then(step);
    };
  }

  /** Ends the app cleanly, which leaves the whole database in one file. */
  close() {
    this.power?.close();
  }

  discard() {
    this.close();
    rmSync(this.folder, { recursive: true, force: true });
  }

  /** Leaves a file outside the app's documents, as the camera and the picker do, and gives its URI. */
  offer(bytes: Uint8Array) {
    const path = join(this.folder, `offered-${randomUUID()}`);
    writeFileSync(path, bytes);
    return path;
  }

  pathOf(storedPath: string) {
    return join(this.folder, DOCUMENTS, storedPath);
  }

  /** Every file in the app's documents, by its stored path. */
  storedFiles() {
    return readdirSync(this.pathOf(''), { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => relative(this.pathOf(''), join(entry.parentPath, entry.name)).replaceAll(sep, '/'))
      .sort();
  }

  rows<Row = Record<string, SqlValue>>(query: string, ...params: SqlValue[]) {
    return this.device.db.read((sql) => sql.all<Row>(query, ...params));
  }
}

/** A new phone with the app running and an inspector signed in. Call `discard` when done. */
export async function startPhone(email = INSPECTOR) {
  const phone = new Phone();
  await phone.restart();
  await phone.signIn(email);
  return phone;
}
