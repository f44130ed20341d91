import { ChangeSet, type Text } from '@codemirror/state';

import {
  type HostMessage,
  listTextChanges,
  type LoadMessage,
  type PageMessage,
} from '@/editor/messages';

import { diffDocuments } from './documentDiff';
import { createDocument } from './noteBuffer';
import type { NoteChange, NoteSession } from './noteSession';

type LoadOptions = Pick<LoadMessage, 'documentId' | 'isReadOnly' | 'indentText' | 'position'>;

type ChangeMessage = Extract<PageMessage, { type: 'change' }>;
type MessageFactory = (version: number) => HostMessage;

/**
 * Keeps one load of the editor page and a session on the same text. Both sides edit without
 * waiting for the other, so edits that cross are mapped over each other. Always:
 * `pageDocument` + `sentChanges` + `unsentChanges` = `session.document`.
 */
export class PageReplica {
  private version = 0;
  private pageDocument: Text;
  private sentChanges: ChangeSet | null = null;
  private unsentChanges: ChangeSet | null = null;
  private readonly deferredMessages: MessageFactory[] = [];
  private editId = 0;
  private isAwaitingText = false;
  private isApplyingPageEdit = false;
  private readonly documentId: string;
  readonly disconnect: () => void;

  constructor(
    private readonly session: NoteSession,
    private readonly postMessage: (message: HostMessage) => void,
    options: LoadOptions,
  ) {
    this.documentId = options.documentId;
    this.pageDocument = session.document;
    this.disconnect = session.addChangeListener((change) => this.queueSessionChange(change));
    postMessage({ type: 'load', version: 0, text: session.document.toString(), ...options });
  }

  /** Waits until positions in the session's text are also positions in the page's `version`. */
  postWhenSynchronized(createMessage: MessageFactory): void {
    this.deferredMessages.push(createMessage);
    this.sendDeferredMessages();
  }

  receiveMessage(message: PageMessage): void {
    if (!('documentId' in message) || message.documentId !== this.documentId) return;
    switch (message.type) {
      case 'change':
        this.receiveChange(message);
        break;
      case 'editRejected':
        this.requeueSentChanges();
        break;
      case 'pong':
        if (message.version !== this.version) this.requestText();
        break;
      case 'text':
        this.isAwaitingText = false;
        this.version = message.version;
        this.applyPageEdit(diffDocuments(this.pageDocument, createDocument(message.text)));
        // The lost message may have been the answer to the sent edit.
        this.requeueSentChanges();
        break;
    }
    this.sendChanges();
    this.sendDeferredMessages();
  }

  private receiveChange(message: ChangeMessage): void {
    if (message.version !== this.version + 1) this.requestText();
    this.version = message.version;

    if (this.sentChanges && message.editId === this.editId) {
      this.pageDocument = this.sentChanges.apply(this.pageDocument);
      this.sentChanges = null;
    } else if (!this.isAwaitingText && this.matchesDocumentLength(message)) {
      this.applyPageEdit(ChangeSet.of(message.changes, this.pageDocument.length));
    } else {
      this.requestText();
    }
  }

  private matchesDocumentLength({ changes, length }: ChangeMessage): boolean {
    const lengthDelta = changes.reduce(
      (sum, { from, to, insert }) => sum + insert.length - to + from,
      0,
    );
    return this.pageDocument.length + lengthDelta === length;
  }

  private applyPageEdit(pageChanges: ChangeSet): void {
    this.pageDocument = pageChanges.apply(this.pageDocument);
    let changes = pageChanges;
    for (const key of ['sentChanges', 'unsentChanges'] as const) {
      const sessionChanges = this[key];
      if (!sessionChanges) continue;
      // At the same position typing goes first, so that an appended embed does not split a word.
      this[key] = sessionChanges.map(changes);
      changes = changes.map(sessionChanges, true);
    }

    this.isApplyingPageEdit = true;
    try {
      this.session.applyEdit(changes, 'user');
    } finally {
      this.isApplyingPageEdit = false;
    }
  }

  private queueSessionChange({ changes }: NoteChange): void {
    // Echoing typed text to the page would break the Korean keyboard's unfinished syllable.
    if (this.isApplyingPageEdit) return;
    this.unsentChanges = this.unsentChanges?.compose(changes) ?? changes;
    this.sendChanges();
  }

  private requeueSentChanges(): void {
    const { sentChanges, unsentChanges } = this;
    if (!sentChanges) return;
    this.unsentChanges = unsentChanges ? sentChanges.compose(unsentChanges) : sentChanges;
    this.sentChanges = null;
  }

  private sendChanges(): void {
    const changes = this.unsentChanges;
    if (!changes || this.sentChanges || this.isAwaitingText) return;
    this.unsentChanges = null;
    if (changes.empty) return;
    this.sentChanges = changes;
    this.editId += 1;
    this.postMessage({
      type: 'applyEdit',
      editId: this.editId,
      baseVersion: this.version,
      changes: listTextChanges(changes),
    });
  }

  private sendDeferredMessages(): void {
    if (this.sentChanges || this.isAwaitingText) return;
    for (const createMessage of this.deferredMessages.splice(0)) {
      this.postMessage(createMessage(this.version));
    }
  }

  private requestText(): void {
    if (this.isAwaitingText) return;
    this.isAwaitingText = true;
    this.postMessage({ type: 'requestText' });
  }
}
