import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** Steps on the note screen. */
export class NoteDriver {
  constructor(private readonly app: AppDriver) {}

  /** Opens the note at `path`, given without `.md`, from the root of the Files tab. */
  async openPath(path: string) {
    for (const name of path.split('/')) await this.app.getRow(name).first().click();
    await expect(this.app.getEditor()).toHaveAttribute('contenteditable', 'true');
  }

  getLink(name: string) {
    return this.app.getEditor().getByRole('link', { name }).first();
  }

  getSuggestions() {
    return this.app.page.getByRole('list', { name: this.app.t('note.suggestions.label') });
  }

  /** Also waits for the editor's queued messages, which Chromium lets a key press overtake. */
  async waitForSuggestion(expectedText: string) {
    await expect(this.getSuggestions()).toContainText(expectedText);
    await this.app.getEditor().evaluate(async () => {
      const { port1, port2 } = new MessageChannel();
      port2.postMessage(null);
      await new Promise((resolve) => (port1.onmessage = resolve));
    });
  }

  async typeAtEnd(text: string) {
    await this.app.getEditor().press('ControlOrMeta+End');
    await this.app.page.keyboard.type(text);
  }

  async expandBacklinks(expectedCount: number) {
    const { page, t } = this.app;
    await this.app.getButton(t('note.backlinks.label', { total: expectedCount })).click();
    return page.getByRole('list', { name: t('note.backlinks.title') });
  }

  async chooseMenuItem(label: string) {
    await this.app.getButton(this.app.t('note.menu.title')).click();
    await this.app.getSheet().getByRole('button', { name: label, exact: true }).click();
  }

  async goBack() {
    await this.app.getButton(this.app.t('common.back')).last().click();
  }
}
