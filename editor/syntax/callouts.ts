import type { EditorColorName } from '@/editor/messages';

interface CalloutStyle {
  color: EditorColorName;
  icon: string;
}

export interface Callout extends CalloutStyle {
  /** The offsets of `[!type]+ ` in the text that was parsed. */
  markerFrom: number;
  markerTo: number;
  /** The type in title case, or empty when the callout has a title of its own. */
  defaultTitle: string;
  isFoldable: boolean;
  isFoldedByDefault: boolean;
}

const NOTE_STYLE: CalloutStyle = { color: 'blue', icon: 'pencil' };

const STYLES: [types: string[], style: CalloutStyle][] = [
  [['abstract', 'summary', 'tldr'], { color: 'cyan', icon: 'clipboard-list' }],
  [['info'], { color: 'blue', icon: 'info' }],
  [['todo'], { color: 'blue', icon: 'circle-check' }],
  [['tip', 'hint', 'important'], { color: 'cyan', icon: 'flame' }],
  [['success', 'check', 'done'], { color: 'green', icon: 'check' }],
  [['question', 'help', 'faq'], { color: 'orange', icon: 'circle-question-mark' }],
  [['warning', 'caution', 'attention'], { color: 'orange', icon: 'triangle-alert' }],
  [['failure', 'fail', 'missing'], { color: 'red', icon: 'x' }],
  [['danger', 'error'], { color: 'red', icon: 'zap' }],
  [['bug'], { color: 'red', icon: 'bug' }],
  [['example'], { color: 'purple', icon: 'list' }],
  [['quote', 'cite'], { color: 'secondaryText', icon: 'quote' }],
];

/** `firstLine` is the first line of a quote, from its `>`. */
export function parseCallout(firstLine: string): Callout | null {
  const match = /^(>[ \t]*)\[!([^\]\s]+)\]([+-]?) ?/.exec(firstLine);
  if (!match) return null;
  const [marker, quoteMark = '', writtenType = '', foldSign] = match;
  const type = writtenType.toLowerCase().replace(/\|.*/, '');
  const hasTitle = firstLine.slice(marker.length).trim() !== '';
  return {
    ...(STYLES.find(([types]) => types.includes(type))?.[1] ?? NOTE_STYLE),
    markerFrom: quoteMark.length,
    markerTo: marker.length,
    defaultTitle: hasTitle ? '' : type.charAt(0).toUpperCase() + type.slice(1),
    isFoldable: foldSign !== '',
    isFoldedByDefault: foldSign === '-',
  };
}
