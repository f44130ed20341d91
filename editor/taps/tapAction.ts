import type { PageMessage } from '@/editor/messages';
import type { Attributes } from '@/editor/widgets/dom';

/** What a tap on an element does in place of moving the caret. */
type TapAction =
  | Extract<PageMessage, { type: 'openLink' | 'openUrl' | 'openTag' | 'seekStamp' }>
  | { type: 'toggleTask' }
  | { type: 'toggleFold' }
  | { type: 'showFootnote'; label: string }
  /** `offset` counts from the start of the text that the widget replaces. */
  | { type: 'editSource'; offset: number };

export interface Tap {
  action: TapAction;
  element: Element;
}

export function createTapAttributes(action: TapAction): Attributes {
  return { 'data-tap': JSON.stringify(action) };
}

export function findElementTap(target: Element): Tap | null {
  const element = target.closest('[data-tap]');
  const json = element?.getAttribute('data-tap');
  return element && json ? { element, action: JSON.parse(json) as TapAction } : null;
}
