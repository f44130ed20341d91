import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** Steps in the Files tab. */
export class FilesDriver {
  constructor(private readonly app: AppDriver) {}

  getSheetButton(name: string) {
    return this.app.getSheet().getByRole('button', { name, exact: true });
  }

  getNameInput() {
    return this.app.getSheet().getByRole('textbox', { name: this.app.t('files.name.label') });
  }

  getCheckbox(title: string) {
    const { page } = this.app;
    return page.getByRole('checkbox').filter({ has: page.getByText(title, { exact: true }) });
  }

  /** Scrolls the list until the row exists, because rows far from the screen are not rendered. */
  async scrollToRow(title: string) {
    const row = this.app.getRow(title);
    await expect(async () => {
      await this.app.page.mouse.move(180, 300);
      if (!(await row.isVisible())) await this.app.page.mouse.wheel(0, 300);
      await row.evaluate((element) => element.scrollIntoView({ block: 'center' }), null, {
        timeout: 500,
      });
    }).toPass();
    return row;
  }

  async openTrash() {
    await (await this.scrollToRow(this.app.t('files.trash.title'))).click();
  }

  async chooseSwipeAction(title: string, actionLabel: string) {
    await this.app.swipeLeft(this.app.getRow(title));
    await this.app.getButton(actionLabel).click();
  }

  async chooseCreateAction(action: 'note' | 'directory' | 'dailyNote' | 'fromTemplate') {
    await this.app.getButton(this.app.t('files.createMenu.open')).click();
    await this.app.getButton(this.app.t(`files.createMenu.${action}`)).click();
  }

  async submitName(name: string) {
    await this.getNameInput().fill(name);
    await this.getNameInput().press('Enter');
  }

  /** Presses the row until selection mode starts. */
  async startSelection(title: string) {
    await this.app.getRow(title).hover();
    await this.app.page.mouse.down();
    await expect(this.getCheckbox(title)).toBeChecked();
    await this.app.page.mouse.up();
  }

  async chooseDestination(directoryName: string) {
    await this.app.getSheet().getByText(directoryName, { exact: true }).click();
    await this.getSheetButton(this.app.t('files.moving.confirm')).click();
  }
}
