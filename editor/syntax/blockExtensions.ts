import type { BlockContext, Line, MarkdownConfig } from '@lezer/markdown';

/** Defines a block from a line that starts with `delimiter` to the next line that contains it. */
function defineDelimitedBlock(name: string, delimiter: string): MarkdownConfig {
  const isOpeningLine = (_context: BlockContext, { text, pos }: Line) =>
    text.startsWith(delimiter, pos) && !text.includes(delimiter, pos + delimiter.length);

  const parseDelimitedBlock = (context: BlockContext, line: Line) => {
    if (!isOpeningLine(context, line)) return false;
    const from = context.lineStart + line.pos;
    const isQuoted = line.text.slice(0, line.pos).includes('>');
    // `line` is one object that the parser updates as it advances.
    while (context.nextLine() && !(isQuoted && line.markers.length === 0)) {
      if (!line.text.includes(delimiter)) continue;
      context.nextLine();
      break;
    }
    context.addElement(context.elt(name, from, context.prevLineEnd()));
    return true;
  };

  return {
    defineNodes: [{ name, block: true }],
    parseBlock: [
      { name, parse: parseDelimitedBlock, endLeaf: isOpeningLine, before: 'FencedCode' },
    ],
  };
}

/** Unlike GFM, accepts any character between the brackets. */
const task: MarkdownConfig = {
  defineNodes: [{ name: 'Task', block: true }, 'TaskMark'],
  parseBlock: [
    {
      name: 'Task',
      leaf(context, { content }) {
        if (context.parentType().name !== 'ListItem' || !/^\[[^\]]\]\s/.test(`${content} `)) {
          return null;
        }
        return {
          nextLine: () => false,
          finish(_context, leaf) {
            const markTo = leaf.start + '[ ]'.length;
            const children = [
              context.elt('TaskMark', leaf.start, markTo),
              ...context.parser.parseInline(leaf.content.slice(markTo - leaf.start), markTo),
            ];
            const to = leaf.start + leaf.content.length;
            context.addLeafElement(leaf, context.elt('Task', leaf.start, to, children));
            return true;
          },
        };
      },
    },
  ],
};

/** In CommonMark a `- ` that has no text yet turns the paragraph above it into a heading. */
const emptyListItem: MarkdownConfig = {
  parseBlock: [
    {
      name: 'EmptyListItem',
      endLeaf: (_context, line) => /^(?:[-*+]|1[.)]) $/.test(line.text.slice(line.pos)),
    },
  ],
};

const TABLE_START_PATTERN = /^[^\n]*\n(?=[^\n]*\|)[-|: \t]+(?:\n|$)/;

/** In GFM, text that is typed directly under a table becomes a row of it. */
const tableEnd: MarkdownConfig = {
  parseBlock: [
    {
      name: 'TableEnd',
      endLeaf: (_context, line, leaf) =>
        !line.text.includes('|') && TABLE_START_PATTERN.test(leaf.content),
    },
  ],
};

export const blockExtensions = [
  defineDelimitedBlock('BlockMath', '$$'),
  defineDelimitedBlock('BlockComment', '%%'),
  task,
  emptyListItem,
  tableEnd,
];
