import type { EditorState, StateEffect } from '@codemirror/state';
import { EditorView, ViewPlugin } from '@codemirror/view';

import type { EditorPosition, TextRange } from '@/editor/messages';

import { createDistinctPoster } from './bridge';
import { getDocumentVersion } from './replication';

const REPORT_DELAY_MS = 100;

/** Limits a range from the host, which can predate an edit, to a text of `length`. */
export function clampRange({ from, to }: TextRange, length: number): TextRange {
  const clampPosition = (position: number) => Math.max(0, Math.min(position, length));
  return { from: clampPosition(from), to: clampPosition(Math.max(from, to)) };
}

function readPosition(view: EditorView): EditorPosition {
  const { from, to } = view.state.selection.main;
  const position = view.lineBlockAtHeight(-view.documentTop).from;
  const offsetPx = -Math.round(view.coordsAtPos(position)?.top ?? 0);
  return { selection: { from, to }, scroll: { position, offsetPx } };
}

export function createScrollEffect(
  state: EditorState,
  { position, offsetPx }: EditorPosition['scroll'],
): StateEffect<unknown> {
  const target = Math.min(position, state.doc.length);
  return EditorView.scrollIntoView(target, { y: 'start', yMargin: -offsetPx });
}

export const positionReporter = ViewPlugin.define(
  (view) => {
    const postPosition = createDistinctPoster();
    let timeoutId = 0;
    const reportPosition = () => {
      // A covered screen can have no layout, and with it no scroll offset.
      if (window.innerHeight === 0) return;
      const { documentId } = getDocumentVersion(view.state);
      postPosition({ type: 'position', documentId, position: readPosition(view) });
    };
    const scheduleReport = () => {
      window.clearTimeout(timeoutId);
      timeoutId = window.setTimeout(reportPosition, REPORT_DELAY_MS);
    };
    return {
      scheduleReport,
      update(update) {
        if (update.selectionSet || update.docChanged) scheduleReport();
      },
      destroy: () => window.clearTimeout(timeoutId),
    };
  },
  {
    eventObservers: {
      scroll() {
        this.scheduleReport();
      },
    },
  },
);
