import { Compartment, Facet, type EditorState, type Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';

import type { EditorAppearance, EditorLabels } from '@/editor/messages';

const labelFacet = Facet.define<EditorLabels>();
const labelCompartment = new Compartment();

export function getLabel(state: EditorState, name: keyof EditorLabels): string {
  return state.facet(labelFacet)[0]?.[name] ?? '';
}

// The placeholder is drawn by CSS: a widget beside the caret would disturb the first syllable.
const labelAttributes = EditorView.contentAttributes.compute([labelFacet, 'doc'], (state) => ({
  'aria-label': getLabel(state, 'editor'),
  'aria-placeholder': state.doc.length === 0 ? getLabel(state, 'placeholder') : '',
}));

export function provideLabels(labels: EditorLabels | undefined): Extension {
  return [labelCompartment.of(labels ? labelFacet.of(labels) : []), labelAttributes];
}

export function applyAppearance(view: EditorView, appearance: EditorAppearance): void {
  const root = document.documentElement;
  root.lang = appearance.language;
  root.dataset.colorScheme = appearance.colorScheme;
  root.style.setProperty('--fontScale', String(appearance.fontScale));
  for (const [name, color] of Object.entries(appearance.colors)) {
    root.style.setProperty(`--${name}`, color);
  }
  view.dispatch({ effects: labelCompartment.reconfigure(labelFacet.of(appearance.labels)) });
}
