import { ViewPlugin, type EditorView } from '@codemirror/view';

import { stampField } from '@/editor/stamps/stampState';

import { runTap } from './runTap';
import { findElementTap, type Tap } from './tapAction';

const MAX_TAP_DISTANCE_PX = 10;
/** A longer touch is left to the system, which places the caret or selects a word. */
const MAX_TAP_DURATION_MS = 450;
/** A touch this soon after a scroll event stops the momentum of that scroll. */
const SCROLL_END_DELAY_MS = 60;

/** Runs tap actions. Cancelling `touchend` or `mousedown` keeps the keyboard from rising. */
class TapHandler {
  private readonly abortController = new AbortController();
  private touchStart: { x: number; y: number; timeMs: number } | null = null;
  private lastScrollTimeMs = -Infinity;
  private pressedTap: Tap | null = null;
  private lastSeekedStampId: string | null = null;

  constructor(private readonly view: EditorView) {
    // Capturing runs these before CodeMirror's handlers, which skip a cancelled event.
    const options = { capture: true, signal: this.abortController.signal };
    const passiveOptions = { ...options, passive: true };
    window.addEventListener('scroll', (event) => this.handleScroll(event), passiveOptions);
    view.dom.addEventListener(
      'touchstart',
      (event) => this.handleTouchStart(event),
      passiveOptions,
    );
    view.dom.addEventListener('touchend', (event) => this.handleTouchEnd(event), options);
    view.dom.addEventListener('mousedown', (event) => this.handleMouseDown(event), options);
    view.dom.addEventListener('click', (event) => this.handleClick(event), options);
  }

  destroy(): void {
    this.abortController.abort();
  }

  private handleScroll({ timeStamp }: Event): void {
    this.lastScrollTimeMs = timeStamp;
  }

  private handleTouchStart({ touches, timeStamp }: TouchEvent): void {
    const touch = touches.length === 1 ? touches[0] : undefined;
    const isScrolling = timeStamp - this.lastScrollTimeMs < SCROLL_END_DELAY_MS;
    this.touchStart =
      touch && !isScrolling ? { x: touch.clientX, y: touch.clientY, timeMs: timeStamp } : null;
  }

  private handleTouchEnd(event: TouchEvent): void {
    const [start, touch] = [this.touchStart, event.changedTouches[0]];
    if (!start || !touch || event.timeStamp - start.timeMs > MAX_TAP_DURATION_MS) return;
    if (Math.hypot(touch.clientX - start.x, touch.clientY - start.y) > MAX_TAP_DISTANCE_PX) return;
    const tap = this.findTap(event);
    if (!tap || !event.cancelable) return;
    event.preventDefault();
    this.completeTap(tap);
  }

  private handleMouseDown(event: MouseEvent): void {
    this.pressedTap = event.button === 0 && !event.shiftKey ? this.findTap(event) : null;
    if (this.pressedTap) event.preventDefault();
  }

  private handleClick(event: MouseEvent): void {
    // Assistive technology clicks without pressing a button.
    const tap = event.detail === 0 ? this.findTap(event) : this.pressedTap;
    this.pressedTap = null;
    if (tap?.element.isConnected) this.completeTap(tap);
  }

  private completeTap(tap: Tap): void {
    this.lastSeekedStampId = tap.action.type === 'seekStamp' ? tap.action.stampId : null;
    runTap(this.view, tap);
  }

  private findTap({ target }: Event): Tap | null {
    if (this.view.hasFocus) this.lastSeekedStampId = null;
    if (!(target instanceof Element)) return null;
    const tap = findElementTap(target);
    if (tap && tap.action.type !== 'editSource') return tap;
    return this.findStampTap(target) ?? tap;
  }

  /** While the user is reading, a tap on a stamped line seeks and a second tap on it edits. */
  private findStampTap(target: Element): Tap | null {
    const { state, hasFocus } = this.view;
    const element = target.closest('[data-stamped-line]');
    const stampId = element?.getAttribute('data-stamped-line');
    if (!element || !stampId || hasFocus || !state.field(stampField).isSeekable) return null;
    if (stampId === this.lastSeekedStampId && !state.readOnly) return null;
    return { element, action: { type: 'seekStamp', stampId } };
  }
}

export const tapHandling = ViewPlugin.fromClass(TapHandler);
