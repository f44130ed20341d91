import { ViewPlugin, type EditorView, type ViewUpdate } from '@codemirror/view';

import { getLabel } from '@/editor/host/appearance';
import { postToHost } from '@/editor/host/bridge';
import { createElement } from '@/editor/widgets/dom';

import { stampField } from './stampState';

interface LabelLayout {
  stampId: string;
  text: string;
  accessibleName: string;
  isSeekable: boolean;
  isInBox: boolean;
  centerYPx: number;
}

/** The middle of the first row of text in `line`, relative to the viewport. */
function measureFirstRowCenter(line: Element): number {
  const { paddingTop, lineHeight } = getComputedStyle(
    line.querySelector(':scope > :is(th, td)') ?? line,
  );
  return line.getBoundingClientRect().top + parseFloat(paddingTop) + parseFloat(lineHeight) / 2;
}

function measureLabels(view: EditorView): LabelLayout[] {
  const { stamps, isSeekable } = view.state.field(stampField);
  const stampsById = new Map(stamps.map((stamp) => [stamp.id, stamp]));
  const originY = view.contentDOM.getBoundingClientRect().top;
  return [...view.contentDOM.querySelectorAll('[data-stamped-line]')].flatMap((line) => {
    const stamp = stampsById.get(line.getAttribute('data-stamped-line') ?? '');
    if (!stamp) return [];
    return {
      stampId: stamp.id,
      text: stamp.label,
      accessibleName: `${getLabel(view.state, 'playFrom')} ${stamp.label}`,
      isSeekable,
      isInBox: line.matches('.callout, .source-box, .table-row'),
      centerYPx: Math.round(measureFirstRowCenter(line) - originY),
    };
  });
}

function createLabel(layout: LabelLayout): HTMLButtonElement {
  const attributes = { class: 'stamp', value: layout.stampId, 'aria-label': layout.accessibleName };
  const button = createElement('button', attributes, [layout.text]);
  button.style.top = `${layout.centerYPx}px`;
  button.classList.toggle('stamp-in-box', layout.isInBox);
  button.disabled = !layout.isSeekable;
  // Seeking leaves the focus, and with it the keyboard, where it is.
  button.addEventListener('mousedown', (event) => event.preventDefault());
  button.addEventListener('click', () => postToHost({ type: 'seekStamp', stampId: button.value }));
  return button;
}

/** Draws the times outside the editable DOM, where they cannot disturb the line being typed. */
export const stampLabels = ViewPlugin.define((view) => {
  const container = view.scrollDOM.appendChild(createElement('div', { class: 'stamps' }));
  let buttons: HTMLButtonElement[] = [];
  let drawnJson = '';

  const drawLabels = (layouts: LabelLayout[]) => {
    const json = JSON.stringify(layouts);
    if (json !== drawnJson) {
      drawnJson = json;
      buttons = layouts.map(createLabel);
      container.replaceChildren(...buttons);
    }
    const { playingStampId } = view.state.field(stampField);
    for (const button of buttons) button.ariaCurrent = String(button.value === playingStampId);
  };

  return {
    update(update: ViewUpdate) {
      if (update.state.field(stampField).stamps.length > 0 || buttons.length > 0) {
        view.requestMeasure({ key: container, read: measureLabels, write: drawLabels });
      }
    },
    destroy: () => container.remove(),
  };
});
