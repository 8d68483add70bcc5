import type { FileContent } from './createMemoryShareInbox';

function readBrowserFiles(fileList: FileList | null | undefined): Promise<FileContent[]> {
  return Promise.all(
    [...(fileList ?? [])].map(async (file) => ({
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

/** Opens the browser's file chooser. Resolves with an empty list when the user cancels. */
export function chooseBrowserFiles(accept: string, multiple: boolean): Promise<FileContent[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.addEventListener('change', () => resolve(readBrowserFiles(input.files)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export function listenForDroppedFiles(listener: (contents: FileContent[]) => void): void {
  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => {
    event.preventDefault();
    void readBrowserFiles(event.dataTransfer?.files).then(listener);
  });
}
