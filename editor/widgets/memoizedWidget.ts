import { WidgetType } from '@codemirror/view';

/** A widget whose DOM is kept for as long as its `dependencies` stay identical. */
export class MemoizedWidget extends WidgetType {
  constructor(
    private readonly dependencies: unknown[],
    readonly toDOM: () => HTMLElement,
    private readonly estimatedHeightPx = -1,
  ) {
    super();
  }

  override eq({ dependencies }: MemoizedWidget): boolean {
    return (
      dependencies.length === this.dependencies.length &&
      dependencies.every((dependency, index) => dependency === this.dependencies[index])
    );
  }

  override get estimatedHeight(): number {
    return this.estimatedHeightPx;
  }
}
