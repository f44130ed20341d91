import type { EditorState, Line } from '@codemirror/state';

/** The parts of `>   1. [x] `, in order. A part that the line lacks is empty. */
export interface LinePrefix {
  quote: string;
  indent: string;
  /** The bullet or number, with the space after it. */
  marker: string;
  /** The checkbox, with the space after it. */
  task: string;
  length: number;
}

const PREFIX_PATTERN = /^((?:[ \t]*>)+ ?)?([ \t]*)(?:((?:[-*+]|\d{1,9}[.)])[ \t])(\[[^\]]\] )?)?/;

export function parseLinePrefix(lineText: string): LinePrefix {
  const [prefix = '', quote = '', indent = '', marker = '', task = ''] =
    PREFIX_PATTERN.exec(lineText) ?? [];
  return { quote, indent, marker, task, length: prefix.length };
}

/** Returns null for a bullet and for a line that is not a list item. */
export function getItemNumber({ marker }: LinePrefix): number | null {
  const number = Number.parseInt(marker, 10);
  return Number.isNaN(number) ? null : number;
}

/** A selection that ends at the start of a line does not include that line. */
export function listSelectedLines({ doc, selection }: EditorState): Line[] {
  const { from, to } = selection.main;
  const firstNumber = doc.lineAt(from).number;
  const lastNumber = doc.lineAt(Math.max(from, to - 1)).number;
  return Array.from({ length: lastNumber - firstNumber + 1 }, (_, index) =>
    doc.line(firstNumber + index),
  );
}
