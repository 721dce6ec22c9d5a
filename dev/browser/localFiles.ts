import type { LocalFile } from '../../src/services/LocalFile';

export function toLocalFile(file: File): LocalFile {
  return { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type, size: file.size };
}

export async function readLocalFile({ uri, name, mimeType }: LocalFile): Promise<File> {
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type: mimeType });
}
