import { expect, test } from '../e2e/support/fixtures';
import { RecordingDriver } from '../e2e/support/RecordingDriver';

test('recording without microphone permission explains it and links to Settings', async ({
  app,
  page,
  server,
}) => {
  const recording = await RecordingDriver.openNote(app, server);
  await recording.denyMicrophone();
  const alertMessages: string[] = [];
  page.on('dialog', async (dialog) => {
    alertMessages.push(dialog.message());
    await dialog.dismiss();
  });

  await recording.pressRecord();
  await expect(app.getText('Microphone access is off')).toBeVisible();
  await app.getButton('Open Settings').click();

  await expect.poll(() => alertMessages).toEqual([expect.stringContaining('Settings')]);
  await expect(app.getEditor()).toContainText('Meeting');
});
