import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileAt } from './files';

/** Shares a copy, because whoever receives it sees the file's name. */
export async function sharePdf(path: string, name: string): Promise<void> {
  const copy = new File(Paths.cache, name);
  await fileAt(path).copy(copy, { overwrite: true });
  await shareAsync(copy.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
