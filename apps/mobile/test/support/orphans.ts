import { stagedPath, thumbnailPath } from '../../src/shared/services/pictures';
import type { Phone } from './device';

/** Everything on a phone that points at nothing or that nothing points at. Empty when all is well. */
export async function orphansOn(phone: Phone): Promise<string[]> {
  const damage = await phone.rows<{ problem: string }>(`
    SELECT integrity_check AS problem FROM pragma_integrity_check WHERE integrity_check <> 'ok'
    UNION ALL SELECT 'broken link in ' || "table" FROM pragma_foreign_key_check
    UNION ALL SELECT 'unused picture ' || id FROM (
      SELECT id FROM pictures EXCEPT SELECT id FROM photos EXCEPT SELECT backgroundId FROM diagrams
      EXCEPT SELECT logoId FROM templates EXCEPT SELECT signatureId FROM templates
      EXCEPT SELECT logoId FROM reports EXCEPT SELECT signatureId FROM reports)
    UNION ALL SELECT 'draft of no record ' || recordId FROM (
      SELECT recordId FROM drafts EXCEPT SELECT id FROM inspectors EXCEPT SELECT id FROM inspections
      EXCEPT SELECT id FROM findings EXCEPT SELECT id FROM photos)`);
  const pictures = await phone.rows<{ id: string; localUri: string; width: number | null; isPhoto: number }>(
    'SELECT id, localUri, width, id IN (SELECT id FROM photos) AS isPhoto FROM pictures',
  );
  const pdfs = await phone.rows<{ path: string }>(
    'SELECT pdfLocalUri AS path FROM reports WHERE path IS NOT NULL',
  );
  const needed = [
    ...pictures.flatMap(({ id, localUri, width, isPhoto }) => {
      if (width === null) return [stagedPath(id)];
      return isPhoto ? [localUri, thumbnailPath(id)] : [localUri];
    }),
    ...pdfs.map(({ path }) => path),
  ];
  const stored = phone.storedFiles();
  return [
    ...damage.map(({ problem }) => problem),
    ...needed.filter((path) => !stored.includes(path)).map((path) => `missing file ${path}`),
    ...stored.filter((path) => !needed.includes(path)).map((path) => `stray file ${path}`),
  ];
}
