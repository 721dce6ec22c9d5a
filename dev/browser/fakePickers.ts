import type { DocumentPicker } from '../../src/services/DocumentPicker';
import type { ImagePicker } from '../../src/services/ImagePicker';
import type { LocalFile } from '../../src/services/LocalFile';
import { requestCameraPermission } from './fakeQrScanner';
import { toLocalFile } from './localFiles';

function openFileChooser(mimeTypes: string[]): Promise<LocalFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  input.hidden = true;
  document.body.append(input);

  return new Promise((resolve) => {
    function closeChooser() {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? toLocalFile(file) : null);
    }
    input.addEventListener('change', closeChooser);
    input.addEventListener('cancel', closeChooser);
    input.click();
  });
}

export const fakeDocumentPicker: DocumentPicker = { pickDocument: openFileChooser };

export const fakeImagePicker: ImagePicker = {
  async pickImage(source) {
    if (source === 'camera' && (await requestCameraPermission()) !== 'granted') {
      return { status: 'permission_denied' };
    }
    const file = await openFileChooser(['image/*']);
    return file ? { status: 'picked', file } : { status: 'cancelled' };
  },
};
