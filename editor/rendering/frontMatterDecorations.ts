import { StateField, type EditorState } from '@codemirror/state';
import { Decoration, EditorView, type DecorationSet } from '@codemirror/view';

import { getLabel } from '@/editor/host/appearance';
import { resourceField } from '@/editor/host/resources';
import type { TextRange } from '@/editor/messages';
import { findDocumentFrontMatter } from '@/editor/syntax/frontMatterRange';
import { parseWikiLink } from '@/editor/syntax/linkNodes';
import { MemoizedWidget } from '@/editor/widgets/memoizedWidget';
import { renderPropertyChips, renderPropertyHeader } from '@/editor/widgets/properties';
import { findFrontMatterLinks } from '@/services/markdown/linkSyntax';

import { DecorationCollector } from './decorationCollector';
import { foldField } from './folds';
import { markLink } from './linkDecorations';

function markYaml(collector: DecorationCollector, range: TextRange): void {
  collector.addSourceBox(range);
  for (const line of collector.listLines(range)) {
    const markupLength = /^(?:---|\s*- |[^:"'[]+:(?!\S))/.exec(line.text)?.[0].length ?? 0;
    collector.addMarkup({ from: line.from, to: line.from + markupLength });
  }
  for (const link of findFrontMatterLinks(collector.readText(range))) {
    const parsedLink = parseWikiLink(collector.readText(link), link.from);
    if (parsedLink) markLink(collector, link, { ...parsedLink, target: link });
  }
}

function decorateFrontMatter(state: EditorState): DecorationSet {
  const frontMatter = findDocumentFrontMatter(state.doc);
  if (!frontMatter) return Decoration.none;
  const range = { from: 0, to: frontMatter.to };
  const lineCount = state.doc.lineAt(range.to).number;
  const lines = Array.from({ length: lineCount }, (_, index) => state.doc.line(index + 1));
  const collector = new DecorationCollector(state, lines);
  const title = getLabel(state, 'properties');

  // Without a body line, only the source gives the caret a position.
  const hasBody = lineCount < state.doc.lines;
  const isFolded = (state.field(foldField).get(0) ?? hasBody) && !collector.isActive(range);
  if (isFolded) {
    const dependencies = [title, collector.readText(range), state.field(resourceField)];
    const renderChips = () => renderPropertyChips(collector, title, frontMatter);
    collector.replaceLines(range, new MemoizedWidget(dependencies, renderChips));
  } else {
    const widget = new MemoizedWidget([title], () => renderPropertyHeader(title));
    collector.decorations.push(Decoration.widget({ widget, block: true, side: -1 }).range(0));
    markYaml(collector, range);
  }
  return Decoration.set(collector.decorations, true);
}

/** Shows front matter as chips, or as YAML when the user expands it or the caret is inside. */
export const frontMatterDecorations = StateField.define<DecorationSet>({
  create: decorateFrontMatter,
  update: (_decorations, { state }) => decorateFrontMatter(state),
  provide: (field) => EditorView.decorations.from(field),
});
