/** Lays out the lines inside quotes, callouts and lists: hanging indents, bars and boxes. */
import type { Line } from '@codemirror/state';

import type { EditorColorName, TextRange } from '@/editor/messages';

import { getEdgeClasses, type DecorationCollector } from './decorationCollector';

export interface Container extends TextRange {
  /** A `code` container has no width; it marks the column at which its content starts. */
  kind: 'quote' | 'callout' | 'item' | 'code';
  widthRem: number;
  color?: EditorColorName;
}

/** Deeper nesting adds no indentation, which leaves room for the text on a phone. */
const MAX_LEAD_WIDTH_REM = 10.5;

function sumWidths(containers: Container[]): number {
  const widthRem = containers.reduce((sum, container) => sum + container.widthRem, 0);
  return Math.min(widthRem, MAX_LEAD_WIDTH_REM);
}

/** The white space and quote markers that stand for `containers` at the start of `line`. */
function readLead(collector: DecorationCollector, line: Line, containers: Container[]): string {
  const lead = /^[ \t>]*/.exec(line.text)?.[0] ?? '';
  const code = containers.find(({ kind }) => kind === 'code');
  return code ? lead.slice(0, code.from - collector.expandToLines(code).from) : lead;
}

function indentLine(collector: DecorationCollector, line: Line, containers: Container[]): void {
  const item = containers.find(({ kind, from }) => kind === 'item' && from >= line.from);
  const lead = readLead(collector, line, containers);
  const leadWidthRem = sumWidths(item ? containers.slice(0, containers.indexOf(item)) : containers);
  const markerWidthRem = item?.widthRem ?? 0;
  const hangRem = (lead ? leadWidthRem : 0) + markerWidthRem;
  collector.addLine(line, {
    style: `--indent: ${leadWidthRem + markerWidthRem}rem; --hang: ${hangRem}rem`,
  });
  if (leadWidthRem === 0) return;

  // The last space stays outside the mark, so that typing starts in an ordinary text node.
  const hasTrailingSpace = !item && /. $/.test(lead) && containers.at(-1)?.kind !== 'code';
  collector.addMark(
    { from: line.from, to: line.from + lead.length - Number(hasTrailingSpace) },
    {
      class: collector.isActive(line) ? 'lead markup' : 'lead',
      style: `width: calc(${leadWidthRem}rem - ${hasTrailingSpace ? 'var(--spaceWidth)' : '0px'})`,
    },
  );
}

/** The outermost callout is a box; every other quote or callout is a bar. */
function drawQuotes(collector: DecorationCollector, line: Line, containers: Container[]): void {
  const box = containers.find(({ kind }) => kind === 'callout');
  const bars: string[] = [];
  for (const [index, container] of containers.entries()) {
    const offset = `${sumWidths(containers.slice(0, index))}rem`;
    const color = `var(--${container.color ?? 'accentFill'})`;
    if (container === box) {
      collector.addLine(line, {
        class: `callout ${getEdgeClasses('callout', line, box)}`,
        style: `--calloutColor: ${color}; --calloutOffset: ${offset}`,
      });
    } else if (container.kind === 'quote' || container.kind === 'callout') {
      bars.push(`linear-gradient(${color}, ${color}) ${offset} 0 / 3px 100% no-repeat`);
    }
  }
  if (bars.length > 0) collector.addLine(line, { class: 'quote', style: `--bars: ${bars.join()}` });
}

/** CommonMark lets a line with no prefix continue a list, but the user who types it has left it. */
function isLazyLine(line: Line, container: Container): boolean {
  return container.from < line.from && /^[^ \t>]/.test(line.text);
}

/** `containers` is in document order, so each line receives its own outermost first. */
export function layOutContainers(collector: DecorationCollector, containers: Container[]): void {
  const containersByLine = new Map<Line, Container[]>();
  for (const container of containers) {
    const lines = collector.listLines(container).filter((line) => !isLazyLine(line, container));
    const drawnContainer = { ...container, to: lines.at(-1)?.to ?? container.to };
    for (const line of lines) {
      containersByLine.set(line, [...(containersByLine.get(line) ?? []), drawnContainer]);
    }
  }
  for (const [line, lineContainers] of containersByLine) {
    if (lineContainers[0]?.kind === 'code') continue;
    indentLine(collector, line, lineContainers);
    drawQuotes(collector, line, lineContainers);
  }
}
