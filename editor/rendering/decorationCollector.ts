import type { EditorState, Line, Range } from '@codemirror/state';
import { Decoration, type WidgetType } from '@codemirror/view';
import type { SyntaxNode } from '@lezer/common';

import { getActiveRange } from '@/editor/editing/reveal';
import type { TextRange } from '@/editor/messages';
import type { Attributes } from '@/editor/widgets/dom';
import type { RenderContext } from '@/editor/widgets/renderContext';

/** Returns false when the children of `node` need no decorations. */
export type DecorateNode = (collector: DecorationCollector, node: SyntaxNode) => boolean | void;

/** A binary search: `isLeading` holds for some first lines and for no later ones. */
function countLeadingLines(lines: Line[], isLeading: (line: Line) => boolean): number {
  let [low, high] = [0, lines.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const line = lines[middle];
    if (line && isLeading(line)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Gathers the decorations of one state, and tells decorators where the user is editing. */
export class DecorationCollector implements RenderContext {
  readonly decorations: Range<Decoration>[] = [];
  readonly sourcePath = null;
  readonly embedKeys = [];
  private readonly activeRange: TextRange | null;

  constructor(
    readonly state: EditorState,
    private readonly lines: Line[],
  ) {
    this.activeRange = getActiveRange(state);
  }

  readonly readText = ({ from, to }: TextRange): string => this.state.sliceDoc(from, to);

  /** The lines being decorated that `range` touches. */
  listLines({ from, to }: TextRange): Line[] {
    const startIndex = countLeadingLines(this.lines, (line) => line.to < from);
    const endIndex = countLeadingLines(this.lines, (line) => line.from <= to);
    return this.lines.slice(startIndex, endIndex);
  }

  expandToLines({ from, to }: TextRange): TextRange {
    return { from: this.state.doc.lineAt(from).from, to: this.state.doc.lineAt(to).to };
  }

  isActive({ from, to }: TextRange): boolean {
    return this.activeRange !== null && this.activeRange.from <= to && this.activeRange.to >= from;
  }

  /** Text on such a line is never replaced: the keyboard must find it in the DOM as it is. */
  isOnActiveLine(range: TextRange): boolean {
    return this.isActive(this.expandToLines(range));
  }

  addMark({ from, to }: TextRange, attributes: Attributes): void {
    if (from < to) this.decorations.push(Decoration.mark({ attributes }).range(from, to));
  }

  /** A mark that also wraps a widget at its edge. */
  addOuterMark({ from, to }: TextRange, attributes: Attributes): void {
    this.decorations.push(Decoration.mark({ attributes, inclusive: true }).range(from, to));
  }

  addMarkup(range: TextRange): void {
    this.addMark(range, { class: 'markup' });
  }

  addLine(line: Line, attributes: Attributes): void {
    this.decorations.push(Decoration.line({ attributes }).range(line.from));
  }

  /** Draws the lines of `range` as one rounded box of monospaced text. */
  addSourceBox(range: TextRange): void {
    for (const line of this.listLines(range)) {
      this.addLine(line, { class: `source-box ${getEdgeClasses('source-box', line, range)}` });
      // CodeMirror estimates every height from a line without marks, which must be body text.
      this.addMark(line, { class: 'source-text' });
    }
  }

  replaceInline({ from, to }: TextRange, widget?: WidgetType): void {
    if (from < to) this.decorations.push(Decoration.replace({ widget }).range(from, to));
  }

  replaceLines(range: TextRange, widget: WidgetType): void {
    const { from, to } = this.expandToLines(range);
    this.decorations.push(Decoration.replace({ widget, block: true }).range(from, to));
  }
}

/** `<name>-first` and `<name>-last` for the lines at the edges of `range`. */
export function getEdgeClasses(name: string, line: Line, range: TextRange): string {
  return [line.from <= range.from && `${name}-first`, line.to >= range.to && `${name}-last`]
    .filter(Boolean)
    .join(' ');
}
