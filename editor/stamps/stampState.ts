import {
  StateEffect,
  StateField,
  type ChangeDesc,
  type EditorState,
  type Text,
} from '@codemirror/state';
import { Decoration, EditorView, type DecorationSet } from '@codemirror/view';

import { listChangesSince } from '@/editor/host/replication';
import type { EditorStamp } from '@/editor/messages';
import type { Attributes } from '@/editor/widgets/dom';

interface StampState {
  /** Sorted, one per line, each positioned at the start of its line. */
  stamps: EditorStamp[];
  isSeekable: boolean;
  playingStampId: string | null;
}

function mapStamps(stamps: EditorStamp[], changeSets: ChangeDesc[], doc: Text): EditorStamp[] {
  const stampsByLine = new Map<number, EditorStamp>();
  for (const stamp of stamps) {
    const mappedPosition = changeSets.reduce(
      (position, changes) => changes.mapPos(Math.min(position, changes.length), 1),
      stamp.position,
    );
    const position = doc.lineAt(Math.min(mappedPosition, doc.length)).from;
    if (!stampsByLine.has(position)) stampsByLine.set(position, { ...stamp, position });
  }
  return [...stampsByLine.values()].sort((first, second) => first.position - second.position);
}

function getStampAttributes(id: string, playingStampId: string | null): Attributes {
  return { 'data-stamped-line': id, 'aria-current': String(id === playingStampId) };
}

/** For a widget that draws the line starting at `position`. Empty when that line has no stamp. */
export function findStampAttributes(state: EditorState, position: number): Attributes {
  const { stamps, playingStampId } = state.field(stampField);
  const stamp = stamps.find((candidate) => candidate.position === position);
  return stamp ? getStampAttributes(stamp.id, playingStampId) : {};
}

function decorateStampedLines({ stamps, playingStampId }: StampState): DecorationSet {
  return Decoration.set(
    stamps.map(({ id, position }) =>
      Decoration.line({ attributes: getStampAttributes(id, playingStampId) }).range(position),
    ),
  );
}

const updateStampState = StateEffect.define<Partial<StampState>>();

export const stampField = StateField.define<StampState>({
  create: () => ({ stamps: [], isSeekable: false, playingStampId: null }),
  update(value, transaction) {
    const effect = transaction.effects.find((candidate) => candidate.is(updateStampState));
    if (effect) return { ...value, ...effect.value };
    if (!transaction.docChanged || value.stamps.length === 0) return value;
    return { ...value, stamps: mapStamps(value.stamps, [transaction.changes], transaction.newDoc) };
  },
  provide: (field) => EditorView.decorations.from(field, decorateStampedLines),
});

export function setStamps(
  view: EditorView,
  { version, stamps, isSeekable }: { version: number; stamps: EditorStamp[]; isSeekable: boolean },
): void {
  const changeSets = listChangesSince(view.state, version);
  if (!changeSets) return;
  const mappedStamps = mapStamps(stamps, changeSets, view.state.doc);
  view.dispatch({ effects: updateStampState.of({ stamps: mappedStamps, isSeekable }) });
}

export function setPlayingStamp(view: EditorView, playingStampId: string | null): void {
  view.dispatch({ effects: updateStampState.of({ playingStampId }) });
}
