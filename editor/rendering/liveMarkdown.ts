import { StateField, type EditorState } from '@codemirror/state';
import { Decoration, EditorView, type DecorationSet } from '@codemirror/view';
import type { SyntaxNode } from '@lezer/common';

import { getBodyStart } from '@/editor/syntax/frontMatterRange';
import { LINK_NODE_NAMES } from '@/editor/syntax/linkNodes';
import { syntaxWindow } from '@/editor/syntax/syntaxWindow';

import { blockDecorators, decorateHeading } from './blockDecorations';
import { layOutContainers, type Container } from './containerLayout';
import { DecorationCollector, type DecorateNode } from './decorationCollector';
import { CLASS_BY_NODE_NAME } from './inlineAttributes';
import { inlineDecorators } from './inlineDecorations';
import { decorateLink } from './linkDecorations';
import { decorateListItem } from './listDecorations';
import { decorateQuote } from './quoteDecorations';

/** Nodes that are nested deeper stay unstyled. */
const MAX_NODE_DEPTH = 48;

const decorateNode: DecorateNode = (collector, node) => {
  const className = CLASS_BY_NODE_NAME[node.name];
  if (className) return collector.addMark(node, { class: className });
  if (node.name.includes('Heading')) return decorateHeading(collector, node);
  if (LINK_NODE_NAMES.includes(node.name)) return decorateLink(collector, node);
  return (inlineDecorators[node.name] ?? blockDecorators[node.name])?.(collector, node);
};

function decorateContainer(collector: DecorationCollector, node: SyntaxNode): Container | null {
  switch (node.name) {
    case 'Blockquote':
      return decorateQuote(collector, node);
    case 'ListItem':
      return decorateListItem(collector, node);
    case 'FencedCode':
      return { kind: 'code', from: node.from, to: node.to, widthRem: 0 };
    default:
      return null;
  }
}

/** Decorations outside the syntax window are kept, so that visited text keeps its height. */
function redecorateWindow(state: EditorState, decorations: DecorationSet): DecorationSet {
  const { tree, lines, from, to } = state.field(syntaxWindow);
  const collector = new DecorationCollector(state, lines);
  const containers: Container[] = [];
  let depth = 0;
  tree.iterate({
    enter({ node }) {
      if (depth === MAX_NODE_DEPTH || decorateNode(collector, node) === false) return false;
      const container = decorateContainer(collector, node);
      if (container) containers.push(container);
      depth++;
      return true;
    },
    leave: () => void depth--,
  });
  layOutContainers(collector, containers);
  for (const line of lines) {
    if (line.length === 0 && !collector.isActive(line)) collector.addLine(line, { class: 'blank' });
  }
  return decorations.update({
    filter: () => false,
    filterFrom: from === getBodyStart(state.doc) ? 0 : from,
    filterTo: to,
    add: collector.decorations.filter((decoration) => decoration.from >= from),
    sort: true,
  });
}

export const liveMarkdown = StateField.define<DecorationSet>({
  create: (state) => redecorateWindow(state, Decoration.none),
  update: (decorations, { state, changes }) => redecorateWindow(state, decorations.map(changes)),
  provide: (field) => EditorView.decorations.from(field),
});
