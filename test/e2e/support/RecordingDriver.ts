import { expect } from '@playwright/test';

import { parseOffset } from '@/services/recording/offsetFormat';
import type { TestServer } from '@/test/support/TestServer';

import type { AppDriver } from './AppDriver';
import { NoteDriver } from './NoteDriver';

export class RecordingDriver {
  /** Connects a vault with one note, and puts the caret at the end of that note. */
  static async openNote(app: AppDriver, server: TestServer, title = 'Meeting') {
    server.writeFiles({ [`${title}.md`]: `# ${title}` });
    await app.connectWebDav(server.url);
    await new NoteDriver(app).openPath(title);
    const driver = new RecordingDriver(app);
    await driver.focusEditor();
    return driver;
  }

  private constructor(private readonly app: AppDriver) {}

  getTimer() {
    return this.app.page.getByRole('timer');
  }

  getSlider() {
    return this.app.page
      .getByRole('slider', { name: this.app.t('recording.player.position') })
      .last();
  }

  getStampLabels() {
    const frame = this.app.page.locator('iframe:visible').last().contentFrame();
    return frame.getByRole('button').filter({ hasText: /^\d+:\d\d$/ });
  }

  async getRecordedMs() {
    return parseOffset(await this.getTimer().innerText());
  }

  /** Returns a function that resolves with the position at which the audio next starts. */
  async observePlaybackStart() {
    const { promise, resolve } = Promise.withResolvers<number>();
    await this.app.page.exposeFunction('reportPlaybackStart', resolve);
    await this.app.page.evaluate(`void (HTMLAudioElement.prototype.play = function () {
      reportPlaybackStart(this.currentTime * 1000);
      return HTMLMediaElement.prototype.play.call(this);
    })`);
    return () => promise;
  }

  async focusEditor() {
    await this.app.getEditor().getByRole('heading').click();
    await this.app.page.keyboard.press('ControlOrMeta+End');
  }

  async denyMicrophone() {
    await this.app.page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
    });
  }

  async pressRecord() {
    await this.app.getButton(this.app.t('note.toolbar.record')).click();
  }

  async startRecording() {
    await this.pressRecord();
    await expect(this.getTimer()).toBeVisible();
  }

  async typeLine(text: string) {
    await this.app.getEditor().press('Enter');
    await this.app.page.keyboard.type(text);
  }

  /** Skips 40 s of audio before each line. */
  async typeLines(lines: readonly string[]) {
    for (const [index, line] of lines.entries()) {
      await this.app.page.evaluate('previewFakes.audio.advanceTime(40_000)');
      await this.typeLine(line);
      await expect(this.getStampLabels()).toHaveCount(index + 1);
    }
    await this.app.page.evaluate('previewFakes.audio.advanceTime(20_000)');
  }

  async stopRecording() {
    await this.app.getButton(this.app.t('recording.stopRecording')).click();
    await expect(this.getTimer()).toBeHidden();
  }

  async recordLines(lines: readonly string[]) {
    await this.startRecording();
    await this.typeLines(lines);
    await this.stopRecording();
  }

  async waitForPlayback() {
    await expect(this.app.getButton(this.app.t('recording.player.pause')).last()).toBeVisible();
  }

  async openRecordings() {
    await new NoteDriver(this.app).chooseMenuItem(this.app.t('note.menu.recordings'));
  }

  async openRecordingActions() {
    const name = this.app.t('recording.list.options', { name: '' }).trim();
    await this.app.getSheet().getByRole('button', { name }).first().click();
  }
}
