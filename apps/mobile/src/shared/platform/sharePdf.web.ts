import { readBlob } from './opfs';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

export async function sharePdf(path: string, name: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([await readBlob(path)], { type: 'application/pdf' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}
