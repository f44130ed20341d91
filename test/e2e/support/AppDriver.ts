import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { WEBDAV_TEST_LOGIN } from '@/dev/testLogins';
import { i18n } from '@/i18n/i18n';

const SWIPE_DISTANCE = 280;

/** The steps that many tests share, in the interface language of the browser's locale. */
export class AppDriver {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    locale: string,
  ) {
    this.t = i18n.getFixedT(locale);
  }

  /** A string must equal the whole accessible name. */
  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Screens below the current one stay mounted, so this matches only visible text. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** The pressable row or card that shows `title`. */
  getRow(title: string) {
    return this.page
      .getByRole('button')
      .filter({ has: this.page.getByText(title, { exact: true }) });
  }

  getSheet() {
    return this.page.getByRole('dialog').last();
  }

  getEditor() {
    return this.page.locator('iframe:visible').last().contentFrame().getByRole('textbox');
  }

  getTab(name: 'Files' | 'Search' | 'Recent' | 'Settings') {
    return this.page.getByRole('tab', { name: this.t(`common.tabs.${name}`) });
  }

  async swipeLeft(row: Locator) {
    await row.hover();
    const box = await row.boundingBox();
    if (!box) throw new Error('The row to swipe is not visible');
    const [startX, y] = [box.x + box.width - 20, box.y + box.height / 2];
    await this.page.mouse.move(startX, y);
    await this.page.mouse.down();
    await this.page.mouse.move(startX - SWIPE_DISTANCE, y, { steps: 12 });
    await this.page.mouse.up();
  }

  async chooseSource(source: 'onedrive' | 'webdav' | 'local') {
    await this.getButton(this.t('vaults.add.title')).click();
    await this.getRow(this.t(`vaults.add.${source}`)).click();
  }

  async enterWebDavLogin({ username, password } = WEBDAV_TEST_LOGIN) {
    await this.page.getByLabel(this.t('vaults.webdav.username'), { exact: true }).fill(username);
    await this.page.getByLabel(this.t('vaults.webdav.password'), { exact: true }).fill(password);
    await this.getButton(this.t('vaults.webdav.test')).click();
  }

  async testWebDavConnection(url: string, login = WEBDAV_TEST_LOGIN) {
    await this.chooseSource('webdav');
    await this.page.getByLabel(this.t('vaults.webdav.address')).fill(url);
    await this.enterWebDavLogin(login);
    await this.getButton(this.t('vaults.webdav.httpConfirm')).click();
  }

  /** Adds the vault at `url` through the form, and waits for the Files tab. */
  async connectWebDav(url: string) {
    await this.testWebDavConnection(url);
    await this.getButton(this.t('common.save')).click();
    await expect(this.getTab('Files')).toBeVisible({ timeout: 60_000 });
  }

  /** Adds the sample vault through the Files choice, and waits for the Files tab. */
  async openSampleVault() {
    await this.chooseSource('local');
    await expect(this.getTab('Files')).toBeVisible();
  }

  /** Opens the listed note, types `text` at its end, and goes back unless it opened in a pane. */
  async appendToNote(title: string, text: string) {
    await this.getRow(title).click();
    await expect(this.getEditor()).toHaveAttribute('contenteditable', 'true');
    await this.getEditor().press('ControlOrMeta+End');
    await this.page.keyboard.insertText(text);
    await expect(this.getEditor()).toContainText(text);
    const backButton = this.getButton(this.t('common.back'));
    if (await backButton.isVisible()) await backButton.click();
  }

  async showVaultList() {
    await this.getButton(this.t('vaults.header.menu')).first().click();
    await this.getText(this.t('vaults.header.manage')).click();
    await expect(this.getTab('Files')).toBeHidden();
  }

  async openSyncSheet() {
    await this.page.getByRole('button', { name: this.t('sync.button', { status: '' }) }).click();
  }

  /** Starts a sync from a tab's menu. The caller waits for its effect. */
  async startSync() {
    await this.getButton(this.t('vaults.header.menu')).first().click();
    await this.getSheet().getByText(this.t('sync.syncNow')).click();
    await expect(this.getSheet()).toBeHidden();
  }
}
