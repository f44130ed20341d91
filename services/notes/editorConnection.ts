import { createStore } from 'zustand/vanilla';

import type {
  EditorAppearance,
  EditorPosition,
  EditorStatus,
  HostMessage,
  PageMessage,
  SuggestionQuery,
} from '@/editor/messages';
import type { WebViewHandle } from '@/platform/webView';

import type { NoteSession } from './noteSession';
import { PageReplica } from './pageReplica';

export const PING_TIMEOUT_MS = 3000;

const INITIAL_STATUS: EditorStatus = {
  isFocused: false,
  activeFormats: [],
  canUndo: false,
  canRedo: false,
};

interface EditorState {
  /** The React key of the web view. A new value replaces a page whose process has ended. */
  pageKey: number;
  /** Zero until the note is loaded. A new value means that the page has lost its other state. */
  loadCount: number;
  status: EditorStatus;
  suggestionQuery: SuggestionQuery | null;
}

interface EditorOptions {
  isReadOnly: boolean;
  indentText: string;
}

/** The host's end of one editor web view. It loads the note again whenever the page restarts. */
export class EditorConnection {
  readonly store = createStore<EditorState>(() => ({
    pageKey: 0,
    loadCount: 0,
    status: INITIAL_STATUS,
    suggestionQuery: null,
  }));
  private readonly messageListeners = new Set<(message: PageMessage) => void>();
  private webView: WebViewHandle | null = null;
  private replica: PageReplica | null = null;
  private appearance: EditorAppearance | null = null;
  private options: EditorOptions | null = null;
  private position: EditorPosition | undefined;
  private isPageReady = false;
  private pingTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly session: NoteSession,
    private readonly positions: Map<number, EditorPosition>,
  ) {
    this.position = positions.get(session.getState().entry.id);
  }

  /** The `ref` callback of the web view. */
  readonly attachWebView = (webView: WebViewHandle | null): void => {
    this.webView = webView;
  };

  /** The `onMessage` callback of the web view. */
  readonly receiveData = (data: string): void => {
    const message = JSON.parse(data) as PageMessage;
    clearTimeout(this.pingTimer);
    this.replica?.receiveMessage(message);
    this.updateState(message);
    for (const listener of this.messageListeners) listener(message);
  };

  /** Replaces the web view. The session has every edit, so the new page shows the same text. */
  readonly restartPage = (): void => {
    clearTimeout(this.pingTimer);
    this.replica?.disconnect();
    this.replica = null;
    this.isPageReady = false;
    this.store.setState(({ pageKey }) => ({
      pageKey: pageKey + 1,
      status: INITIAL_STATUS,
      suggestionQuery: null,
    }));
  };

  /** Restarts a page that does not answer: iOS can end its process without a callback. */
  checkPage(): void {
    if (!this.isPageReady) return;
    clearTimeout(this.pingTimer);
    this.pingTimer = setTimeout(this.restartPage, PING_TIMEOUT_MS);
    this.postMessage({ type: 'ping' });
  }

  setAppearance(appearance: EditorAppearance): void {
    this.appearance = appearance;
    this.postMessage({ type: 'setAppearance', appearance });
  }

  /** The note is loaded once the page is ready and has options, and again when they are set anew. */
  setOptions(options: EditorOptions): void {
    this.options = options;
    this.loadNote();
  }

  /** Dropped while the page is not ready. Send lasting state again when `loadCount` changes. */
  postMessage(message: HostMessage): void {
    if (this.isPageReady) this.webView?.postMessage(JSON.stringify(message));
  }

  /** For a message with positions in the session's text, which can be ahead of the page's. */
  postWhenSynchronized(createMessage: (version: number) => HostMessage): void {
    this.replica?.postWhenSynchronized(createMessage);
  }

  focus(): void {
    this.webView?.requestFocus();
    this.postMessage({ type: 'focus' });
  }

  /** Returns a function that removes the listener. */
  addMessageListener(listener: (message: PageMessage) => void): () => void {
    this.messageListeners.add(listener);
    return () => this.messageListeners.delete(listener);
  }

  private updateState(message: PageMessage): void {
    switch (message.type) {
      case 'ready':
        this.isPageReady = true;
        if (this.appearance) this.setAppearance(this.appearance);
        this.loadNote();
        break;
      case 'pong':
        if (message.documentId === '') this.loadNote();
        break;
      case 'position':
        this.position = message.position;
        this.positions.set(this.session.getState().entry.id, message.position);
        break;
      case 'status':
        this.store.setState({ status: message.status });
        break;
      case 'suggestionQuery':
        this.store.setState({ suggestionQuery: message.query });
        break;
    }
  }

  private loadNote(): void {
    if (!this.isPageReady || !this.options) return;
    const loadCount = this.store.getState().loadCount + 1;
    this.replica?.disconnect();
    this.replica = new PageReplica(this.session, (message) => this.postMessage(message), {
      ...this.options,
      documentId: String(loadCount),
      position: this.position,
    });
    this.store.setState({ loadCount });
  }
}
