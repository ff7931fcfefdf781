// The browser's private file system, which stands in for the phone's documents folder.

const folders = new Map<string, FileSystemDirectoryHandle>();

export async function openFolder(name: string): Promise<FileSystemDirectoryHandle> {
  const folder =
    folders.get(name) ??
    (await (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true }));
  folders.set(name, folder);
  return folder;
}

export async function locate(path: string): Promise<[FileSystemDirectoryHandle, string]> {
  const [folder = '', name = ''] = path.split('/');
  return [await openFolder(folder), name];
}

export async function readBlob(path: string): Promise<Blob> {
  const [folder, name] = await locate(path);
  return (await folder.getFileHandle(name)).getFile();
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  const [folder, name] = await locate(path);
  await blob.stream().pipeTo(await (await folder.getFileHandle(name, { create: true })).createWritable());
}
