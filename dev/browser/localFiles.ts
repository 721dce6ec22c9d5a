import type { LocalFile } from '../../src/services/LocalFile';

export function toLocalFile(file: File): LocalFile {
  return { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type, size: file.size };
}

export async function readLocalFile({ uri, name, mimeType }: LocalFile): Promise<File> {
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type: mimeType });
}

export function encodeBase64(file: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}
