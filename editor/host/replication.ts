import {
  Annotation,
  Facet,
  StateField,
  Transaction,
  type ChangeDesc,
  type EditorState,
  type Extension,
} from '@codemirror/state';
import { EditorView } from '@codemirror/view';

import { listTextChanges, type TextChange } from '@/editor/messages';

import { postToHost } from './bridge';

/** Far more change sets than can be in flight between the page and the host. */
const MAX_RECENT_CHANGE_COUNT = 200;

interface DocumentVersion {
  documentId: string;
  version: number;
}

const initialVersion = Facet.define<DocumentVersion, DocumentVersion>({
  combine: (values) => values[0] ?? { documentId: '', version: 0 },
});

const hostEditId = Annotation.define<number>();

/** A host edit counts even when it is empty, because the host waits for its answer. */
function isNewVersion(transaction: Transaction): boolean {
  return transaction.docChanged || transaction.annotation(hostEditId) !== undefined;
}

const changeLog = StateField.define<{ version: number; recentChanges: ChangeDesc[] }>({
  create: (state) => ({ version: state.facet(initialVersion).version, recentChanges: [] }),
  update(log, transaction) {
    if (!isNewVersion(transaction)) return log;
    return {
      version: log.version + 1,
      recentChanges: [...log.recentChanges, transaction.changes.desc].slice(
        -MAX_RECENT_CHANGE_COUNT,
      ),
    };
  },
});

export function getDocumentVersion(state: EditorState): DocumentVersion {
  return { ...state.facet(initialVersion), version: state.field(changeLog).version };
}

/** Returns null when `version` is not one of the recent versions. */
export function listChangesSince(state: EditorState, version: number): ChangeDesc[] | null {
  const log = state.field(changeLog);
  const startIndex = log.recentChanges.length - (log.version - version);
  return startIndex < 0 || version > log.version ? null : log.recentChanges.slice(startIndex);
}

const changeReporter = EditorView.updateListener.of((update) => {
  for (const transaction of update.transactions) {
    if (!isNewVersion(transaction)) continue;
    postToHost({
      type: 'change',
      ...getDocumentVersion(transaction.state),
      changes: listTextChanges(transaction.changes),
      length: transaction.newDoc.length,
      editId: transaction.annotation(hostEditId),
    });
  }
});

export function applyHostEdit(
  view: EditorView,
  edit: { editId: number; baseVersion: number; changes: TextChange[] },
): void {
  // On iOS CodeMirror reads some typed edits a frame late, and drops them if the text changes first.
  view.update([]);
  const { documentId, version } = getDocumentVersion(view.state);
  if (edit.baseVersion !== version) {
    postToHost({ type: 'editRejected', documentId, editId: edit.editId });
    return;
  }
  view.dispatch({
    changes: edit.changes,
    annotations: [hostEditId.of(edit.editId), Transaction.addToHistory.of(false)],
  });
}

/** Sends every edit to the host as a numbered change set. */
export function replicateDocument({ documentId, version }: DocumentVersion): Extension {
  return [initialVersion.of({ documentId, version }), changeLog, changeReporter];
}
