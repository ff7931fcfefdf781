import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import pLimit from 'p-limit';
import { MINUTE } from '../time';
import type { Renderer, RenderOrder, RenderResult } from './renderer';

const WORKERS = 2;
const STUCK_AFTER = 15 * MINUTE;
// A fixed threshold makes glibc hand picture buffers back to the system instead of keeping them.
const WORKER_ENV = { ...process.env, MALLOC_MMAP_THRESHOLD_: String(128 * 1024) };
const WORKER_DIED: RenderResult = { ok: false, passing: false, code: 'WORKER_DIED' };

function ask(worker: ChildProcess, order: RenderOrder): Promise<RenderResult> {
  return new Promise((resolve) => {
    const stuck = setTimeout(() => worker.kill('SIGKILL'), STUCK_AFTER);
    const onDeath = (): void => finish(WORKER_DIED);
    function finish(result: RenderResult): void {
      clearTimeout(stuck);
      worker.off('message', finish).off('exit', onDeath).off('error', onDeath);
      resolve(result);
    }
    worker.on('message', finish).on('exit', onDeath).on('error', onDeath).send(order);
  });
}

/** Child processes that make PDFs and stay warm between them. */
export class RenderPool implements Renderer {
  private readonly turns = pLimit(WORKERS);
  private readonly alive = new Set<ChildProcess>();
  private readonly busy = new Set<ChildProcess>();
  private stopped = false;

  constructor(private readonly workerPath: string) {}

  warmUp(): void {
    if (this.alive.size === 0 && !this.stopped) this.spawn();
  }

  render(prepare: () => Promise<RenderOrder>): Promise<RenderResult> {
    return this.turns(async () => {
      const order = await prepare();
      if (this.stopped) return WORKER_DIED;
      const worker = [...this.alive].find((candidate) => !this.busy.has(candidate)) ?? this.spawn();
      this.busy.add(worker);
      return ask(worker, order).finally(() => this.busy.delete(worker));
    });
  }

  async stop(): Promise<void> {
    this.stopped = true;
    await Promise.all([...this.alive].map((worker) => worker.kill('SIGKILL') && once(worker, 'exit')));
  }

  private spawn(): ChildProcess {
    const worker = fork(this.workerPath, {
      env: WORKER_ENV,
      execArgv: [],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    // Answering phones comes first. Set at once, so that the threads it goes on to start inherit it.
    if (worker.pid) setPriority(worker.pid, Math.min(getPriority() + 5, constants.priority.PRIORITY_LOW));
    const retire = (): void => {
      this.alive.delete(worker);
      worker.kill('SIGKILL');
    };
    this.alive.add(worker.on('exit', retire).on('error', retire));
    return worker;
  }
}
