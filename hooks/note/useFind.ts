import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useFormatters } from '@/hooks/useFormatters';
import type { EditorConnection } from '@/services/notes/editorConnection';

import { usePageMessage } from './usePageMessage';

/** Highlights `query` in the page until the component unmounts. */
export function useFind(editor: EditorConnection, query: string) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const loadCount = useStore(editor.store, (state) => state.loadCount);
  const [result, setResult] = useState({ matchCount: 0, matchIndex: -1, isTruncated: false });

  usePageMessage(editor, 'findResult', setResult);
  useEffect(() => editor.postMessage({ type: 'find', query }), [editor, loadCount, query]);
  useEffect(() => () => editor.postMessage({ type: 'find', query: '' }), [editor]);

  const hasMatch = query !== '' && result.matchCount > 0;
  const total = formatNumber(result.matchCount) + (result.isTruncated ? '+' : '');
  const resultLabel = hasMatch
    ? t('note.find.position', { position: result.matchIndex + 1, total })
    : t('note.find.none');

  return {
    hasMatch,
    resultLabel: query === '' ? '' : resultLabel,
    stepMatch: (direction: 'next' | 'previous') =>
      editor.postMessage({ type: 'stepMatch', direction }),
    replaceMatches: (scope: 'current' | 'all', replacement: string) =>
      editor.postMessage({ type: 'replaceMatches', scope, replacement }),
  };
}
