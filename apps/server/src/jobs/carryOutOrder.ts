import { renderReport } from '../report';
import type { RenderOrder, RenderResult } from './renderer';

const MACHINE_TROUBLE = /^E(?:NOSPC|DQUOT|FBIG|IO|MFILE|NFILE|NOMEM|ACCES|PERM|ROFS|AGAIN|BUSY)$/;

export async function carryOutOrder({ picturePaths, ...order }: RenderOrder): Promise<RenderResult> {
  try {
    const { bytes } = await renderReport({ ...order, picturePath: (id) => picturePaths[id] ?? '' });
    return { ok: true, bytes };
  } catch (error) {
    const { code = 'RENDER_FAILED', stack, path } = error as NodeJS.ErrnoException;
    return { ok: false, passing: MACHINE_TROUBLE.test(code) || path === order.outputPath, code, stack };
  }
}
