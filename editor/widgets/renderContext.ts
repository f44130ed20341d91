import type { EditorState } from '@codemirror/state';

import type { ReadText } from '@/editor/syntax/linkNodes';

/** The text being rendered: the open note, or a note that is embedded in it. */
export interface RenderContext {
  state: EditorState;
  readText: ReadText;
  /** The vault path of an embedded note; null for the open note. */
  sourcePath: string | null;
  /** Identifies each embedded note around this text, outermost first. */
  embedKeys: readonly string[];
}
