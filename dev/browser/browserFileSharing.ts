import type { FileSharing } from '../../src/services/FileSharing';

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** A download takes the place of the share sheet. */
export function createBrowserFileSharing(): FileSharing {
  const objectUrls: string[] = [];
  return {
    async shareJsonFile(fileName, text) {
      const link = document.createElement('a');
      link.download = fileName;
      link.href = URL.createObjectURL(
        new Blob([text], { type: 'application/json' }),
      );
      objectUrls.push(link.href);
      link.click();
      return 'shared';
    },
    async pickTextFile(maxBytes) {
      const file = await chooseFile();
      if (file === undefined) {
        return { status: 'cancelled' };
      }
      return file.size > maxBytes
        ? { status: 'tooLarge' }
        : { status: 'read', text: await file.text() };
    },
    async deleteTemporaryFiles() {
      objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
    },
  };
}
