import { ChangeSet, Text } from '@codemirror/state';

import type { HostMessage, LoadMessage, PageMessage, TextChange } from '@/editor/messages';
import type { EditorConnection } from '@/services/notes/editorConnection';

/** The page's side of replication. Messages wait in two queues, so a test decides how they cross. */
export class FakeEditorPage {
  readonly inbox: HostMessage[] = [];
  readonly outbox: PageMessage[] = [{ type: 'ready' }];
  document = Text.empty;
  lastLoad: LoadMessage | undefined;
  private version = 0;

  constructor(private readonly editor: EditorConnection) {
    editor.attachWebView({
      postMessage: (data) => this.inbox.push(JSON.parse(data) as HostMessage),
      requestFocus: () => undefined,
    });
  }

  private get documentId(): string {
    return this.lastLoad?.documentId ?? '';
  }

  applyChanges(changes: TextChange[], editId?: number): void {
    this.document = ChangeSet.of(changes, this.document.length).apply(this.document);
    const { documentId } = this;
    const { length } = this.document;
    this.outbox.push({
      type: 'change',
      documentId,
      version: ++this.version,
      changes,
      length,
      editId,
    });
  }

  appendText(insert: string): void {
    this.applyChanges([{ from: this.document.length, to: this.document.length, insert }]);
  }

  deliverToHost(): void {
    const message = this.outbox.shift();
    if (message) this.editor.receiveData(JSON.stringify(message));
  }

  deliverToPage(): void {
    const message = this.inbox.shift();
    const { documentId, version } = this;
    switch (message?.type) {
      case 'load':
        this.lastLoad = message;
        this.version = message.version;
        this.document = Text.of(message.text.split('\n'));
        break;
      case 'applyEdit':
        if (message.baseVersion === version) this.applyChanges(message.changes, message.editId);
        else this.outbox.push({ type: 'editRejected', documentId, editId: message.editId });
        break;
      case 'requestText':
        this.outbox.push({ type: 'text', documentId, version, text: this.document.toString() });
        break;
      case 'ping':
        this.outbox.push({ type: 'pong', documentId, version });
        break;
    }
  }

  deliverAll(): void {
    while (this.inbox.length > 0 || this.outbox.length > 0) {
      this.deliverToHost();
      this.deliverToPage();
    }
  }
}
