import type { SandboxPath } from '@/platform/sandbox';
import { InMemorySandbox } from '@/test/fakes/InMemorySandbox';

export class BrowserSandbox extends InMemorySandbox {
  override async getFileUri(path: SandboxPath) {
    // Browsers detect other image and audio types from the content.
    const type = path.toLowerCase().endsWith('.svg') ? 'image/svg+xml' : '';
    return URL.createObjectURL(new Blob([await this.readFile(path)], { type }));
  }
}
