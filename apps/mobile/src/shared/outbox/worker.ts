import { ApiError, judgeFailure, RETRY, type Api } from '@termite/domain';
import { Refusal, type Context } from '../services/context';
import { createSerial } from '../utils/serial';
import { loadSends, readSends, recordFailure, type Send } from './queue';
import { PictureLost, runSend, type UploadProgress } from './steps';

export interface Link {
  api: Api;
  /** Null when this inspector has no valid session. */
  token(): string | null;
  /** What the device claims. It only decides whether silence counts as a failure. */
  isOnline(): Promise<boolean>;
  onUnauthorized(token: string): void;
  onUpload(progress: UploadProgress | null): void;
}

export interface Outbox {
  /** Tries every pending send once, or only those with these ids. Gives the ids that the server is still working on. */
  drain(only?: readonly string[]): Promise<string[]>;
}

export function createOutbox(ctx: Context, link: Link): Outbox {
  const inTurn = createSerial();
  let nextFullDrain: Promise<string[]> | null = null;

  async function judge(send: Send, error: unknown, token: string | null): Promise<void> {
    // A Refusal here means that the send was cancelled, or its inspector left, while it ran.
    if (error instanceof Refusal) return;
    if (error instanceof PictureLost) return recordFailure(ctx, send.id, 'pictureLost', error.message);
    if (!(error instanceof ApiError)) return recordFailure(ctx, send.id, 'storage', null);

    const { failure } = error;
    const verdict = judgeFailure(failure, await link.isOnline());
    if (verdict === 'signIn' && token !== null) link.onUnauthorized(token);
    if (verdict === 'signIn' || verdict === 'wait') return;
    if (failure.kind !== 'refused') return recordFailure(ctx, send.id, failure.kind, null);
    await recordFailure(ctx, send.id, verdict === 'refused' ? 'refused' : 'serverError', failure.message);
  }

  /** True if the server is still working on it. */
  async function attempt(send: Send): Promise<boolean> {
    let used: string | null = null;
    const token = async (): Promise<string> => {
      const [current] = await ctx.db.read((sql) => readSends(sql, 'id', send.id));
      used = link.token();
      if (!current || used === null) throw new Refusal('gone');
      return used;
    };
    try {
      return !(await runSend({ ctx, api: link.api, send, token, onUpload: link.onUpload }));
    } catch (error) {
      // If even this cannot be written, the send is simply still pending.
      await judge(send, error, used).catch(() => undefined);
      return false;
    } finally {
      link.onUpload(null);
    }
  }

  async function pass(only?: readonly string[]): Promise<string[]> {
    const working: string[] = [];
    for (const send of await loadSends(ctx)) {
      const due = send.state === 'pending' && link.token() !== null && (only?.includes(send.id) ?? true);
      if (due && (await attempt(send))) working.push(send.id);
    }
    return working;
  }

  return {
    drain(only) {
      if (only) return inTurn(() => pass(only));
      // Triggers that come while a pass is running share the one pass after it.
      nextFullDrain ??= inTurn(() => {
        nextFullDrain = null;
        return pass();
      });
      return nextFullDrain;
    },
  };
}

const FIRST_POLL_MS = 1_500;

/** Drains now and every 60 s, and asks sooner after sends that the server is working on. */
export function keepDraining(outbox: Outbox): { drainNow(only?: string[]): void; stop(): void } {
  let stopped = false;
  let poll: ReturnType<typeof setTimeout> | undefined;

  function run(only?: string[], wait = FIRST_POLL_MS): void {
    if (stopped) return;
    outbox.drain(only).then(
      (working) => {
        if (working.length === 0 || wait >= RETRY.everyMs) return;
        clearTimeout(poll);
        poll = setTimeout(() => run(working, wait * 2), wait);
      },
      // The queue could not be read. It is all still there for the next round.
      () => undefined,
    );
  }

  const timer = setInterval(() => run(), RETRY.everyMs);
  run();
  return {
    drainNow: (only) => run(only),
    stop() {
      stopped = true;
      clearInterval(timer);
      clearTimeout(poll);
    },
  };
}
