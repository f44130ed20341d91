import { RecordingDriver } from '@/test/e2e/support/RecordingDriver';

import { expect, test } from './fixtures';

const TITLE = '1월 기획 회의';
const LINES = [
  '봄 일정은 **3월 첫째 주**로 확정',
  'Get three quotes for the venue before the budget is final',
  '- [ ] 견적 세 곳 받기',
];

test('recording and playing back', async ({ app, server, saveScreenshot }) => {
  const { t } = app;
  const recording = await RecordingDriver.openNote(app, server, TITLE);
  await recording.startRecording();
  await recording.typeLines(LINES);
  await saveScreenshot('recording-banner');

  await app.getButton(t('recording.pauseRecording')).click();
  await saveScreenshot('recording-paused');

  await recording.stopRecording();
  await app.getButton(t('recording.transcript.title')).click();
  await expect(app.getSheet().getByText(/[1-9]\d%/)).toBeVisible();
  await saveScreenshot('recording-transcribing');

  await app.getButton(/^0:08/).click();
  await recording.waitForPlayback();
  await saveScreenshot('recording-transcript');

  await app.getButton(t('common.done')).click();
  await recording.getStampLabels().nth(1).click();
  await saveScreenshot('recording-playing');

  await recording.openRecordings();
  await app.getButton(t('recording.list.record')).hover();
  await saveScreenshot('recording-list');

  await recording.openRecordingActions();
  await app.getButton(t('recording.list.share')).hover();
  await saveScreenshot('recording-actions');
});

test('a recording that a call interrupts', async ({ app, page, server, saveScreenshot }) => {
  const { t } = app;
  const recording = await RecordingDriver.openNote(
    app,
    server,
    '2027년 봄 음악회 준비 모임 회의록',
  );
  await page.evaluate('previewFakes.speech.errorCode = "permissionDenied"');
  await recording.startRecording();
  await recording.typeLines(LINES.slice(0, 1));
  await page.keyboard.press('ControlOrMeta+n');
  const returnButton = page.getByRole('button', {
    name: t('recording.returnToNote', { title: '' }),
  });
  await expect(returnButton).toBeVisible();
  await saveScreenshot('recording-elsewhere');

  await returnButton.click();
  await page.evaluate('previewFakes.audio.simulateCall()');
  await expect(app.getText(t('recording.outcomes.interrupted.title'))).toBeVisible();
  await saveScreenshot('recording-interrupted');

  await app.getButton(t('common.done')).click();
  await app.getButton(t('recording.transcript.title')).click();
  await app.getButton(t('recording.openSettings')).hover();
  await saveScreenshot('recording-transcript-unavailable');
});

test('recording failures', async ({ app, page, server, saveScreenshot }) => {
  const { t } = app;
  const recording = await RecordingDriver.openNote(app, server, TITLE);
  await page.evaluate(
    'void (previewFakes.audio.exportCapture = () => Promise.reject(new Error()))',
  );
  await recording.recordLines([]);
  await app.getButton(t('common.done')).click();
  await app.getButton(t('recording.unsaved.review')).click();
  await app.getButton(t('recording.unsaved.export')).hover();
  await saveScreenshot('recording-unsaved');

  await page.keyboard.press('Escape');
  await page.evaluate('previewFakes.sandbox.freeBytes = 0');
  await recording.focusEditor();
  await recording.pressRecord();
  await app.getButton(t('common.done')).hover();
  await saveScreenshot('recording-storage-full');

  await app.getButton(t('common.done')).click();
  await recording.denyMicrophone();
  await recording.focusEditor();
  await recording.pressRecord();
  await app.getButton(t('recording.openSettings')).hover();
  await saveScreenshot('recording-microphone-denied');
});

test('a recording from another device', async ({ app, server, saveScreenshot }) => {
  const { t } = app;
  server.writeFiles({
    [`${TITLE}.md`]: LINES.join('\n'),
    [`${TITLE}.assets/2027-01-08-100000.m4a`]: 'audio',
  });
  await app.connectWebDav(server.url);
  await app.getRow(TITLE).click();
  await expect(app.getEditor()).toContainText('venue');
  await saveScreenshot('recording-not-downloaded');

  await server.stop();
  await app.getButton(t('recording.player.play')).click();
  await expect(app.getText(t('recording.player.downloadFailed'))).toBeVisible();
  await saveScreenshot('recording-offline');

  await app.getButton(t('recording.transcript.title')).click();
  await app.getButton(t('recording.transcript.transcribe')).hover();
  await saveScreenshot('recording-no-transcript');
});
