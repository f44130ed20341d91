import { expect, test } from './support/fixtures';
import { RecordingDriver } from './support/RecordingDriver';

test('a recording continues outside its note, with a way back', async ({ app, server }) => {
  const recording = await RecordingDriver.openNote(app, server);
  await recording.startRecording();
  await recording.typeLines(['Budget']);

  await app.getButton('Back').click();
  await app.getButton('Return to the recording in Meeting').click();

  await expect(recording.getStampLabels()).toHaveText([/^0:4\d$/]);
});

test('the way back to a recording works from another vault', async ({ app, server }) => {
  const recording = await RecordingDriver.openNote(app, server);
  await recording.startRecording();
  await app.getButton('Back').click();
  await app.getButton(app.t('vaults.header.menu')).click();
  await app.getText(app.t('vaults.header.manage')).click();
  await app.openSampleVault();

  await app.getButton('Return to the recording in Meeting').click();

  await expect(app.getEditor()).toHaveText('# Meeting');
});

test('a recording continues when the window changes to two panes', async ({
  app,
  page,
  server,
}) => {
  const recording = await RecordingDriver.openNote(app, server);
  await recording.startRecording();
  await recording.typeLines(['Budget']);

  await page.setViewportSize({ width: 1194, height: 834 });

  await expect(app.getTab('Files')).toBeVisible();
  await expect(recording.getTimer()).toHaveAccessibleName(/^Recording, 1:/);
});

test('a relaunch recovers the recording with its stamps', async ({ app, page, server }) => {
  const recording = await RecordingDriver.openNote(app, server);
  await recording.startRecording();
  await recording.typeLines(['Budget']);
  await expect.poll(() => server.readText('Meeting.md')).toContain('Budget');

  await page.reload();
  await expect(app.getText('Recovered a recording in “Meeting”')).toBeVisible();
  await app.getRow('Meeting').click();

  await expect(recording.getStampLabels()).toHaveText([/^0:4\d$/]);
});

test('the line being played is highlighted after a skip', async ({ app, server }) => {
  const recording = await RecordingDriver.openNote(app, server);
  await recording.recordLines(['Budget', 'Venue']);
  await recording.getStampLabels().last().click();
  await app.getButton('Pause playback').click();

  await app.getButton('Back 15 seconds').click();

  await expect(recording.getStampLabels().first()).toHaveAttribute('aria-current', 'true');
});

test('tapping the slider seeks', async ({ app, server }) => {
  const recording = await RecordingDriver.openNote(app, server);
  await recording.recordLines(['Budget']);

  await recording.getSlider().click();

  await expect(recording.getSlider()).toHaveAttribute('aria-valuetext', /^0:3\d of 1:0\d$/);
});

test('tapping a transcript paragraph plays from its time', async ({ app, server }) => {
  const recording = await RecordingDriver.openNote(app, server);
  await recording.recordLines(['Budget']);
  await app.getButton('Transcript').click();

  await app.getButton(/^0:24.*three quotes/).click();

  await expect(recording.getSlider()).toHaveAttribute('aria-valuetext', /^0:2[4-9]/);
});

test('a search result in a transcript plays the spoken words', async ({ app, page, server }) => {
  const recording = await RecordingDriver.openNote(app, server);
  await recording.recordLines(['Budget']);
  await app.getButton('Back').click();
  await app.getTab('Search').click();
  await page.getByRole('searchbox').fill('three quotes');

  await app.getButton(/three quotes/).click();

  await expect(recording.getSlider()).toHaveAttribute('aria-valuetext', /^0:2[4-9]/);
});

test('an unavailable transcript can be retried', async ({ app, page, server }) => {
  const recording = await RecordingDriver.openNote(app, server);
  await page.evaluate('previewFakes.speech.errorCode = "unsupportedLanguage"');
  await recording.recordLines([]);
  await expect(app.getText('Transcript unavailable')).toBeVisible();
  await page.evaluate('previewFakes.speech.errorCode = null');

  await app.getButton('Transcript').click();
  await app.getButton('Retry').click();

  await expect(app.getSheet()).toContainText('(Sample)');
});

test('Undo restores a recording that was moved to the trash', async ({ app, server }) => {
  const recording = await RecordingDriver.openNote(app, server);
  await recording.recordLines(['Budget']);
  await recording.openRecordings();
  await recording.openRecordingActions();
  await app.getButton('Move to Trash').click();
  await expect(recording.getSlider()).toBeHidden();

  await app.getButton('Undo').click();

  await expect(recording.getStampLabels()).toHaveCount(1);
});

test('a vault cannot be disconnected while it is recording', async ({ app, server }) => {
  const recording = await RecordingDriver.openNote(app, server);
  await recording.startRecording();
  await app.getButton('Back').click();
  await app.showVaultList();

  await app.swipeLeft(app.getRow('My Notes'));
  await app.getButton('Disconnect').click();

  await expect(app.getSheet()).toContainText('A recording is running in this vault');
});
