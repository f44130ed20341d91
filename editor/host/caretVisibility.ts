import { EditorView } from '@codemirror/view';

const CARET_MARGIN_PX = 24;

let bottomInsetPx = 0;

export const caretMargins = EditorView.scrollMargins.of(() => ({
  bottom: bottomInsetPx + CARET_MARGIN_PX,
}));

export function scrollCaretIntoView(view: EditorView): void {
  if (!view.hasFocus) return;
  view.dispatch({ effects: EditorView.scrollIntoView(view.state.selection.main.head) });
}

export function setBottomInset(view: EditorView, heightPx: number): void {
  bottomInsetPx = heightPx;
  document.documentElement.style.setProperty('--bottomInset', `${heightPx}px`);
  scrollCaretIntoView(view);
}
