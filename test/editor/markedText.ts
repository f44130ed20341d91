import type { TextRange } from '@/editor/messages';

/** Reads text in which `‸` marks the caret, or `«` and `»` mark the selection. */
export function parseMarkedText(markedText: string): { text: string; selection?: TextRange } {
  const text = markedText.replace(/[‸«»]/g, '');
  const from = markedText.search(/[‸«]/);
  if (from === -1) return { text };
  return { text, selection: { from, to: Math.max(from, markedText.indexOf('»') - 1) } };
}

export function formatMarkedText(text: string, { from, to }: TextRange): string {
  const selection = from === to ? '‸' : `«${text.slice(from, to)}»`;
  return text.slice(0, from) + selection + text.slice(to);
}
