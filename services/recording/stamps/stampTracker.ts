import type { ChangeDesc, Line, Text } from '@codemirror/state';

import { appendToGroup } from '@/services/common/appendToGroup';

import type { StoredStamp } from '../sidecar';
import { createLineAnchors, type LineAnchor } from './lineAnchors';
import { getLineContent, listChangedLines, mapContentLine, mapEmptyLine } from './lineContent';
import { matchAnchors } from './matchAnchors';

/** Keeps a pasted document from filling the sidecar with stamps that all have the same time. */
const MAX_STAMPS_PER_EDIT = 50;

/** Null stands for the recording in progress, which has no audio entry yet. */
type AudioId = number | null;

export interface LineStamp {
  id: string;
  audioId: AudioId;
  offsetMs: number;
  /** The start of the line. */
  position: number;
}

interface TrackedStamp extends LineStamp {
  /**
   * `empty`: the line exists without content, as when a Korean keyboard replaces its only syllable.
   * `deleted`: the user removed the line, and may undo that or paste it elsewhere.
   * `unmatched`: no line fits the anchor, possibly because the note has yet to sync.
   */
  state: 'attached' | 'empty' | 'deleted' | 'unmatched';
  /** The last content that the line had. */
  content: string;
  anchor: LineAnchor | undefined;
}

function attachStamp(stamp: TrackedStamp, line: Line): void {
  const content = getLineContent(line);
  stamp.position = line.from;
  stamp.state = content === '' ? 'empty' : 'attached';
  if (content !== '') stamp.content = content;
}

/** Keeps the stamps of one note on their lines. A line has at most one stamp. */
export class StampTracker {
  private stamps: TrackedStamp[] = [];
  private nextId = 1;
  private areAnchorsStale = false;

  constructor(private document: Text) {}

  listStamps(): LineStamp[] {
    return this.stamps
      .filter((stamp) => stamp.state === 'attached')
      .map(({ id, audioId, offsetMs, position }) => ({ id, audioId, offsetMs, position }));
  }

  /** Replaces the stamps of `audioId`. */
  importStamps(audioId: AudioId, storedStamps: readonly StoredStamp[]): void {
    this.stamps = this.stamps.filter((stamp) => stamp.audioId !== audioId);
    for (const { offsetMs, ...anchor } of storedStamps) this.addStamp(audioId, offsetMs, anchor);
    this.replaceDocument(this.document);
  }

  exportStamps(audioId: AudioId): StoredStamp[] {
    this.updateAnchors();
    return this.listPersistentStamps()
      .filter((stamp) => stamp.audioId === audioId)
      .flatMap(({ offsetMs, anchor }) => (anchor ? [{ offsetMs, ...anchor }] : []));
  }

  /** Finds the stamped lines in another version of the note. */
  replaceDocument(document: Text): void {
    this.updateAnchors();
    this.document = document;
    this.stamps = this.listPersistentStamps();
    const anchors = this.stamps.flatMap((stamp) => stamp.anchor ?? []);
    const lineNumbers = matchAnchors(anchors, document);
    for (const stamp of this.stamps) {
      const lineNumber = stamp.anchor && lineNumbers.get(stamp.anchor);
      if (lineNumber) attachStamp(stamp, document.line(lineNumber));
      else stamp.state = 'unmatched';
    }
    this.areAnchorsStale = true;
  }

  /** Follows an edit by the user. With `getOffsetMs`, stamps each line that the edit created. */
  applyEdit(changes: ChangeDesc, document: Text, getOffsetMs?: () => number): void {
    const previousDocument = this.document;
    this.document = document;
    this.areAnchorsStale = true;
    const stampedPositions = this.mapStamps(changes, previousDocument);
    const unstampedLines = listChangedLines(changes, document).filter(
      (line) => !stampedPositions.has(line.from) && getLineContent(line) !== '',
    );

    const detachedStamps = this.groupDetachedStamps();
    const { invertedDesc } = changes;
    const createdLines: Line[] = [];
    for (const line of unstampedLines) {
      const detachedStamp = detachedStamps.get(getLineContent(line))?.shift();
      const previousLine = mapContentLine(line, invertedDesc, previousDocument);
      if (detachedStamp) attachStamp(detachedStamp, line);
      else if (!previousLine || getLineContent(previousLine) === '') createdLines.push(line);
    }

    if (!getOffsetMs || createdLines.length === 0) return;
    const offsetMs = getOffsetMs();
    for (const line of createdLines.slice(0, MAX_STAMPS_PER_EDIT)) {
      attachStamp(this.addStamp(null, offsetMs), line);
    }
  }

  /** Returns the positions of the lines that still have a stamp. */
  private mapStamps(changes: ChangeDesc, previousDocument: Text): Set<number> {
    const stampedPositions = new Set<number>();
    const editedLines = new Map(
      listChangedLines(changes.invertedDesc, previousDocument).map((line) => [line.from, line]),
    );
    // In document order, so that of two joined lines the upper one keeps its stamp.
    const positionedStamps = this.stamps
      .filter((stamp) => stamp.state === 'attached' || stamp.state === 'empty')
      .sort((left, right) => left.position - right.position);

    for (const stamp of positionedStamps) {
      const editedLine = editedLines.get(stamp.position);
      if (editedLine) this.mapEditedStamp(stamp, editedLine, changes, stampedPositions);
      else stamp.position = changes.mapPos(stamp.position);
      if (stamp.state !== 'deleted') stampedPositions.add(stamp.position);
    }
    return stampedPositions;
  }

  private mapEditedStamp(
    stamp: TrackedStamp,
    previousLine: Line,
    changes: ChangeDesc,
    stampedPositions: ReadonlySet<number>,
  ): void {
    const line =
      mapContentLine(previousLine, changes, this.document) ??
      mapEmptyLine(previousLine, changes, this.document);
    if (line && !stampedPositions.has(line.from)) attachStamp(stamp, line);
    else stamp.state = 'deleted';
    // During its recording, an erased line counts as a new one when it is written again.
    if (stamp.state === 'empty' && stamp.audioId === null) stamp.state = 'deleted';
  }

  /** Stamps without a line, by the content that reattaches them after an undo or a paste. */
  private groupDetachedStamps(): Map<string, TrackedStamp[]> {
    const stampsByContent = new Map<string, TrackedStamp[]>();
    for (const stamp of this.stamps.filter(({ state }) => state !== 'attached')) {
      for (const content of new Set([stamp.content, stamp.anchor?.excerpt ?? ''])) {
        // A single character would also match the first keystroke of an unrelated line.
        if (content.length > 1) appendToGroup(stampsByContent, content, stamp);
      }
    }
    return stampsByContent;
  }

  private addStamp(audioId: AudioId, offsetMs: number, anchor?: LineAnchor): TrackedStamp {
    const stamp: TrackedStamp = {
      id: `${this.nextId++}`,
      audioId,
      offsetMs,
      anchor,
      state: 'unmatched',
      position: 0,
      content: '',
    };
    this.stamps.push(stamp);
    return stamp;
  }

  private listPersistentStamps(): TrackedStamp[] {
    return this.stamps.filter(({ state }) => state === 'attached' || state === 'unmatched');
  }

  /** Reads the whole document, so it runs per save and not per keystroke. */
  private updateAnchors(): void {
    const attachedStamps = this.stamps.filter((stamp) => stamp.state === 'attached');
    if (!this.areAnchorsStale || attachedStamps.length === 0) return;
    this.areAnchorsStale = false;
    const anchors = createLineAnchors(this.document);
    for (const stamp of attachedStamps) {
      stamp.anchor = anchors.get(this.document.lineAt(stamp.position).number);
    }
  }
}
