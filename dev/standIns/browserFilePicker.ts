import type { FilePicker } from '@/types/services.types';

function showFileDialog(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;

    function handleClose(): void {
      resolve(input.files?.item(0) ?? null);
      input.remove();
    }

    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    document.body.append(input);
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  pickFile: async () => {
    const file = await showFileDialog();
    if (file === null) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
