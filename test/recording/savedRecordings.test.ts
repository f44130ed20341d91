import { getBaseName } from '@/services/files/paths';
import { getSidecarPath } from '@/services/recording/recordingPaths';
import { getEntryId } from '@/test/support/vaultEntries';

import { NOTE_PATH, RecordingApp } from './RecordingApp';

async function createRecordedNote() {
  const app = await RecordingApp.create();
  app.platform.speech.words = [{ text: '예산', startMs: 0, endMs: 500 }];
  const recording = await app.recordLines(['Budget']);
  await app.saveNote();
  await app.syncVault();
  return { app, recording, sidecarPath: getSidecarPath(recording.audio.path) };
}

async function rewriteStampedLine(app: RecordingApp, insert: string) {
  const { from, to } = app.session.document.line(2);
  app.session.applyEdit({ from, to, insert }, 'user');
  await app.saveNote();
}

test('a stamp survives a complete rewrite of its line and a relaunch', async () => {
  const { app } = await createRecordedNote();

  await rewriteStampedLine(app, '예산 확정');

  expect(await (await app.relaunch()).listStampedLines()).toEqual(['예산 확정 @10']);
});

test('a stamp follows a remote edit of the open note', async () => {
  const { app } = await createRecordedNote();

  app.vault.source.setText(NOTE_PATH, 'Budgets\n\n# Meeting');
  await app.syncVault();

  expect(await app.listStampedLines()).toEqual(['Budgets @10']);
});

test('a remote edit of a stamped line does not rewrite the sidecar', async () => {
  const { app, sidecarPath } = await createRecordedNote();
  const viewingApp = await app.relaunch();
  const expectedText = app.vault.source.getTexts()[sidecarPath];
  await viewingApp.listStampedLines();

  app.vault.source.setText(NOTE_PATH, '# Meeting\nBudgets');
  await viewingApp.syncVault();
  await viewingApp.saveNote();
  await viewingApp.syncVault();

  expect(app.vault.source.getTexts()[sidecarPath]).toBe(expectedText);
});

test('an edit elsewhere in the note does not rewrite the sidecar', async () => {
  const { app, sidecarPath } = await createRecordedNote();

  app.session.applyEdit({ from: 0, insert: 'Preface\n' }, 'user');
  await app.saveNote();

  expect(await app.vault.files.findEntry(sidecarPath)).toMatchObject({ isUploadPending: false });
});

describe.each([
  { defect: 'is truncated', text: '{"version":1,"sta' },
  { defect: 'has an unknown version', text: '{"version":2,"stamps":[]}' },
])('a sidecar that $defect', ({ text }) => {
  test('leaves the audio and the transcript available', async () => {
    const { app, recording, sidecarPath } = await createRecordedNote();

    app.vault.source.setText(sidecarPath, text);
    await app.syncVault();

    expect(await app.listRecordings()).toMatchObject([
      { audio: { id: recording.audio.id }, transcript: { kind: 'note' }, sidecar: null },
    ]);
  });

  test('is not overwritten', async () => {
    const { app, sidecarPath } = await createRecordedNote();
    app.vault.source.setText(sidecarPath, text);
    await app.syncVault();

    await rewriteStampedLine(app, '예산 확정');
    await app.syncVault();

    expect(app.vault.source.getTexts()[sidecarPath]).toBe(text);
  });
});

test('stamps survive a rename by an app that leaves the assets directory behind', async () => {
  const { app } = await createRecordedNote();

  await app.vault.source.moveEntry(NOTE_PATH, 'Minutes.md');

  expect(await (await app.relaunch('Minutes.md')).listStampedLines()).toEqual(['Budget @10']);
});

test.each<[string, string, (app: RecordingApp) => Promise<unknown>]>([
  ['renamed', '회의/Minutes', (app) => app.vault.operations.renameEntry(app.noteId, 'Minutes')],
  [
    'renamed in case only',
    '회의/meeting',
    (app) => app.vault.operations.renameEntry(app.noteId, 'meeting'),
  ],
  ['moved', 'Meeting', (app) => app.vault.operations.moveEntries([app.noteId], '')],
  [
    'trashed and restored',
    '회의/Meeting',
    async (app) => {
      await app.vault.trash.trashEntries([app.noteId]);
      await app.syncVault();
      await app.vault.trash.restoreEntries([app.noteId]);
    },
  ],
])('audio and stamps follow a note that is %s', async (_, expectedStem, runOperation) => {
  const { app, recording } = await createRecordedNote();
  const expectedAudioPath = `${expectedStem}.assets/${getBaseName(recording.audio.path)}`;

  await runOperation(app);
  const relaunchedApp = await app.relaunch(`${expectedStem}.md`);

  expect(app.vault.source.getTexts()[expectedAudioPath]).toBe('audio 10000');
  expect(await relaunchedApp.listStampedLines()).toEqual(['Budget @10']);
});

test('a recording from another device downloads on play', async () => {
  const app = await RecordingApp.create();
  app.vault.source.setText('회의/Meeting.assets/remote.m4a', 'audio 45000');
  await app.syncVault();
  const audioId = (await app.getLatestRecording()).audio.id;
  const fetchFile = () => app.vault.downloads.fetchFile(audioId);

  await app.playback.play({ ownerId: 'view', audioId, title: 'Meeting', fetchFile }, 0);

  expect(app.playback.store.getState()).toMatchObject({ status: 'playing', durationMs: 45_000 });
});

describe('deleting a recording', () => {
  test('moves its files to the trash', async () => {
    const { app, recording } = await createRecordedNote();

    await app.vault.recordings.trashRecording(app.session, recording);

    const trashedPaths = (await app.vault.trash.listItems()).map(({ entry }) => entry.path);
    expect(trashedPaths.map((path) => path.split('.').pop()).sort()).toEqual(['json', 'm4a', 'md']);
  });

  test('removes its embed', async () => {
    const { app, recording } = await createRecordedNote();

    await app.vault.recordings.trashRecording(app.session, recording);

    expect(app.session.document.toString()).toBe('# Meeting\nBudget\n\n');
  });

  test('removes its stamps', async () => {
    const { app, recording } = await createRecordedNote();

    await app.vault.recordings.trashRecording(app.session, recording);

    expect(await app.listStampedLines()).toEqual([]);
  });

  test('can be undone', async () => {
    const { app, recording } = await createRecordedNote();
    const expectedText = app.session.document.toString();
    await app.vault.recordings.trashRecording(app.session, recording);

    await app.vault.recordings.restoreRecording(app.session, recording);

    expect(app.session.document.toString()).toBe(expectedText);
    expect(await app.listStampedLines()).toEqual(['Budget @10']);
  });
});

test.each([
  [NOTE_PATH, '회의/Meeting 2'],
  ['회의', '회의 2/Meeting'],
])('a copy of %s lists only its own copy of the recording', async (copiedPath, stemPath) => {
  const { app, recording } = await createRecordedNote();
  await app.vault.operations.copyEntry(await getEntryId(app.vault, copiedPath));

  const recordings = await (await app.relaunch(`${stemPath}.md`)).listRecordings();

  expect(recordings.map(({ audio }) => audio.path)).toEqual([
    `${stemPath}.assets/${getBaseName(recording.audio.path)}`,
  ]);
});
