import { editorPageHtml } from '@/editor/generated/page';
import type { HostMessage, LoadMessage, PageMessage, PageMessageOfType } from '@/editor/messages';
import { parseMarkedText } from '@/test/editor/markedText';
import { waitUntil } from '@/test/support/waitUntil';

import { APPEARANCE, injectHost } from './pageHost';
import { serveHtml, type HtmlServer } from './serveHtml';
import { startWebKit, type WebKitSession } from './startWebKit';

/** WebDriver's code points for keys that type no character. */
export const Key = {
  backspace: '\uE003',
  tab: '\uE004',
  enter: '\uE006',
  escape: '\uE00C',
  left: '\uE012',
  up: '\uE013',
  down: '\uE015',
  delete: '\uE017',
};

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
  width: number;
  height: number;
}

/** Drives the shipped page in WebKit, as its host and as its user. */
export class EditorPage {
  private loadedText = '';

  private constructor(
    readonly session: WebKitSession,
    readonly server: HtmlServer,
  ) {}

  static async start(): Promise<EditorPage> {
    const page = new EditorPage(await startWebKit(), await serveHtml(injectHost(editorPageHtml)));
    await page.reload();
    return page;
  }

  async stop(): Promise<void> {
    this.server.stop();
    await this.session.stop();
  }

  async reload(): Promise<void> {
    await this.session.sendCommand('url', { url: this.server.url });
    await this.sendMessage({ type: 'setAppearance', appearance: APPEARANCE });
  }

  /** A selection marker in `markedText` also focuses the editor; see `parseMarkedText`. */
  async loadNote(markedText: string, overrides: Partial<LoadMessage> = {}): Promise<void> {
    const { text, selection } = parseMarkedText(markedText);
    const position = selection && { selection, scroll: { position: 0, offsetPx: -100 } };
    this.loadedText = text;
    await this.sendMessage({ type: 'blur' });
    await this.session.runScript('pageMessages.length = 0');
    const note = { documentId: 'note', version: 0, text, isReadOnly: false, position };
    await this.sendMessage({ type: 'load', ...note, ...overrides });
    if (selection) await this.sendMessage({ type: 'focus' });
  }

  async sendMessage(message: HostMessage): Promise<void> {
    await this.session.runScript('sendToPage(arguments[0])', message);
    await this.waitForRender();
  }

  waitForRender(): Promise<void> {
    return this.session.runScript('await waitForFrame(); await waitForFrame();');
  }

  listMessages<Type extends PageMessage['type']>(type: Type): Promise<PageMessageOfType<Type>[]> {
    return this.session.runScript(
      'return pageMessages.filter((m) => m.type === arguments[0])',
      type,
    );
  }

  /** The latest message of `type`, once there is one. */
  waitForMessage<Type extends PageMessage['type']>(type: Type): Promise<PageMessageOfType<Type>> {
    return waitUntil(async () => (await this.listMessages(type)).at(-1));
  }

  /** The text that the host would save: the loaded text with every reported change applied. */
  async readReplica(): Promise<string> {
    return (await this.listMessages('change'))
      .flatMap(({ changes }) => changes.reverse())
      .reduce(
        (text, { from, to, insert }) => text.slice(0, from) + insert + text.slice(to),
        this.loadedText,
      );
  }

  /** Presses real keys: ASCII characters and values of `Key`. */
  async pressKeys(keys: string): Promise<void> {
    for (const value of keys) {
      await this.performActions('key', [
        { type: 'keyDown', value },
        { type: 'keyUp', value },
      ]);
    }
  }

  async click(selector: string): Promise<void> {
    const { left, top, width, height } = await this.getBox(selector);
    await this.performActions('pointer', [
      { type: 'pointerMove', x: Math.round(left + width / 2), y: Math.round(top + height / 2) },
      { type: 'pointerDown', button: 0 },
      { type: 'pointerUp', button: 0 },
    ]);
  }

  listTexts(selector: string): Promise<string[]> {
    const script = 'return [...document.querySelectorAll(arguments[0])].map((e) => e.textContent)';
    return this.session.runScript(script, selector);
  }

  getBox(selector: string): Promise<Box> {
    const script = 'return document.querySelector(arguments[0])?.getBoundingClientRect().toJSON()';
    return waitUntil(() => this.session.runScript<Box | null>(script, selector));
  }

  isFocused(): Promise<boolean> {
    return this.session.runScript('return document.activeElement.role === "textbox"');
  }

  private async performActions(type: 'key' | 'pointer', actions: object[]): Promise<void> {
    await this.session.sendCommand('actions', { actions: [{ type, id: type, actions }] });
    await this.waitForRender();
  }
}
