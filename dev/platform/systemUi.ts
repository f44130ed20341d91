import type { Sandbox, SandboxPath } from '@/platform/sandbox';
import type { PickedFile, SystemUi } from '@/platform/systemUi';
import { getBaseName } from '@/services/files/paths';

function showFileChooser(accept: string): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** Pickers open the browser's file chooser. Previewing and sharing download the file. */
export function createSystemUi(sandbox: Sandbox): SystemUi {
  async function pickFile(accept: string): Promise<PickedFile | null> {
    const file = await showFileChooser(accept);
    if (!file) return null;
    const path: SandboxPath = `cache/picked/${crypto.randomUUID()}`;
    await sandbox.writeFile(path, new Uint8Array(await file.arrayBuffer()));
    return { name: file.name, path };
  }

  async function downloadFile(path: SandboxPath) {
    const href = await sandbox.getFileUri(path);
    Object.assign(document.createElement('a'), { href, download: getBaseName(path) }).click();
  }

  return {
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    openAppSettings: async () => window.alert('On a device, this opens Galpi in Settings.'),
    previewFile: downloadFile,
    async shareEntry(path) {
      const file = await sandbox.getFile(path);
      for (const sharedFile of file ? [file] : await sandbox.listFiles(path)) {
        await downloadFile(sharedFile.path);
      }
    },
    pickPhoto: () => pickFile('image/*'),
    pickFile: () => pickFile(''),
    // A page has no system views to restyle and no splash screen.
    setAppearance: () => undefined,
    hideSplashScreen: () => undefined,
  };
}
