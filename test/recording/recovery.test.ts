import { getEntryId } from '@/test/support/vaultEntries';

import { NOTE_PATH, RecordingApp } from './RecordingApp';

async function recordForTenMinutes() {
  const app = await RecordingApp.create();
  await app.startRecording();
  await app.typeLines(['Budget', 'Venue'], 300_000);
  await app.saveNote();
  return app;
}

describe('a launch after termination during a recording', () => {
  test('recovers the audio', async () => {
    const app = await (await recordForTenMinutes()).relaunch();

    expect(await app.listDurationsMs()).toEqual([600_000]);
  });

  test('recovers the stamps', async () => {
    const app = await (await recordForTenMinutes()).relaunch();

    expect(await app.listStampedLines()).toEqual(['Budget @300', 'Venue @600']);
  });

  test('names the recovered note', async () => {
    const app = await (await recordForTenMinutes()).relaunch();

    expect(app.vault.recordings.store.getState().recoveredNotePath).toBe(NOTE_PATH);
  });

  test('deletes the capture file', async () => {
    const app = await (await recordForTenMinutes()).relaunch();

    expect(await app.platform.sandbox.listFiles('data/captures')).toEqual([]);
  });
});

test('a launch after termination in the last step of saving duplicates nothing', async () => {
  const terminatedApp = await recordForTenMinutes();
  jest
    .spyOn(terminatedApp.platform.sandbox, 'deleteEntry')
    .mockRejectedValueOnce(new Error('Terminated'));
  await terminatedApp.recorder.stop();

  const app = await terminatedApp.relaunch();

  expect(await app.listDurationsMs()).toEqual([600_000]);
  expect(app.session.document.toString().match(/\.m4a/g)).toHaveLength(1);
});

describe('a recording whose export fails', () => {
  async function failExport() {
    const app = await recordForTenMinutes();
    app.platform.audio.exportError = new Error('Disk full');
    await app.recorder.stop();
    app.platform.audio.exportError = null;
    return app;
  }

  test('is reported', async () => {
    expect((await failExport()).getOutcome()).toBe('saveFailed');
  });

  test('is saved with its stamps by a retry', async () => {
    const app = await failExport();
    const { captures } = app.vault.recordings;

    for (const { id } of await captures.listFailedCaptures()) await captures.saveCapture(id);

    expect(await app.listStampedLines()).toEqual(['Budget @300', 'Venue @600']);
  });

  test('is saved by the next launch', async () => {
    const app = await (await failExport()).relaunch();

    expect(await app.listDurationsMs()).toEqual([600_000]);
  });
});

test('saves beside a note that was renamed during the recording', async () => {
  const app = await recordForTenMinutes();

  await app.vault.files.moveEntry(app.noteId, 'Minutes.md');
  await app.recorder.stop();

  expect((await app.getLatestRecording()).audio.path).toMatch(/^Minutes\.assets\//);
});

test('saves outside the trash when the note was trashed during the recording', async () => {
  const app = await recordForTenMinutes();

  await app.vault.trash.trashEntries([app.noteId]);
  await app.recorder.stop();

  expect(await (await app.relaunch(NOTE_PATH)).listDurationsMs()).toEqual([600_000]);
});

test('saves beside the original when the note became a conflict copy', async () => {
  const app = await recordForTenMinutes();
  app.vault.source.setText(NOTE_PATH, '# Remote title');
  await app.syncVault();

  await app.recorder.stop();

  expect(app.session.getState().entry.isConflictCopy).toBe(true);
  expect((await app.getLatestRecording()).audio.path).toMatch(/^회의\/Meeting\.assets\//);
});

test('saves outside the trash when the original of a conflict copy was trashed', async () => {
  const app = await recordForTenMinutes();
  app.vault.source.setText(NOTE_PATH, '# Remote title');
  await app.syncVault();
  await app.vault.trash.trashEntries([await getEntryId(app.vault, NOTE_PATH)]);

  await app.recorder.stop();

  expect((await app.getLatestRecording()).audio.path).toMatch(/^회의\//);
});
