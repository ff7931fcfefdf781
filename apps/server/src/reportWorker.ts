// The process that makes PDFs, since laying one out blocks its event loop.
import { carryOutOrder } from './jobs/carryOutOrder';
import type { RenderOrder } from './jobs/renderer';

// process.exit would first wait for the pictures being resized, and nobody wants them any more.
const endAtOnce = (): boolean => process.kill(process.pid, 'SIGKILL');

process.on('disconnect', endAtOnce);
process.on('message', (order: RenderOrder) => {
  void carryOutOrder(order).then((result) => process.send?.(result));
});
