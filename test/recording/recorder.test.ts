import { STORAGE_CHECK_INTERVAL_MS } from '@/services/recording/recorder';

import { NOTE_PATH, RecordingApp } from './RecordingApp';

const LOW_FREE_BYTES = 10 * 1024 * 1024;

test('uploads the audio and its sidecar to the assets directory of the note', async () => {
  const app = await RecordingApp.create();

  await app.recordLines();
  await app.syncVault();

  expect(Object.keys(app.vault.source.getTexts())).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^회의\/Meeting\.assets\/2027-01-09-1430\d\d\.m4a$/),
      expect.stringMatching(/^회의\/Meeting\.assets\/2027-01-09-1430\d\d\.json$/),
    ]),
  );
});

test('embeds the audio in its own paragraph, with the line endings of the note', async () => {
  const app = await RecordingApp.create('\uFEFF# Meeting\r\n');

  await app.recordLines(['Budget']);
  await app.syncVault();

  expect(app.vault.source.getTexts()[NOTE_PATH]).toMatch(
    /^\uFEFF# Meeting\r\n\r\nBudget\r\n\r\n!\[\[[\d-]+\.m4a\]\]\r\n$/,
  );
});

test('stamps only the lines that were created during the recording', async () => {
  const app = await RecordingApp.create();

  await app.recordLines(['Budget', 'Venue']);

  expect(await app.listStampedLines()).toEqual(['Budget @10', 'Venue @20']);
});

test('excludes a pause from later stamps', async () => {
  const app = await RecordingApp.create();
  await app.startRecording();
  await app.platform.audio.advanceTime(60_000);

  app.recorder.pause();
  await app.platform.audio.advanceTime(30_000);
  app.recorder.resume();
  await app.typeLines(['Budget'], 5000);

  expect(await app.listStampedLines()).toEqual(['Budget @65']);
});

test('does not stamp a line that arrives from another device', async () => {
  const app = await RecordingApp.create();
  await app.startRecording();

  app.vault.source.setText(NOTE_PATH, '# Meeting\nRemote line');
  await app.syncVault();
  await app.typeLines(['Local line']);

  expect(await app.listStampedLines()).toEqual(['Local line @10']);
});

test('saves the stamps of a note that was closed during the recording', async () => {
  const app = await RecordingApp.create();
  await app.startRecording();
  await app.typeLines(['Budget']);

  await app.vault.notes.releaseSession(app.session);
  await app.recorder.stop();

  expect(await (await app.relaunch()).listStampedLines()).toEqual(['Budget @10']);
});

test('starts one capture when record is pressed twice', async () => {
  const app = await RecordingApp.create();

  await Promise.all([app.startRecording(), app.startRecording()]);

  expect(app.platform.audio.captures).toHaveLength(1);
});

describe('a call', () => {
  async function interruptRecording() {
    const app = await RecordingApp.create();
    await app.startRecording();
    await app.typeLines(['Budget', 'Venue'], 30_000);
    app.platform.audio.captures[0]?.simulateCall();
    await app.waitForOutcome();
    return app;
  }

  test('is reported as the reason for stopping', async () => {
    expect((await interruptRecording()).getOutcome()).toBe('interrupted');
  });

  test('saves the stamps', async () => {
    const app = await interruptRecording();

    expect(await app.listStampedLines()).toEqual(['Budget @30', 'Venue @60']);
  });

  test('leaves the saved audio intact when recording starts again', async () => {
    const app = await interruptRecording();

    await app.recordLines(['Agenda'], 5000);

    expect(await app.listDurationsMs()).toEqual([60_000, 5000]);
  });
});

describe('refuses to start', () => {
  test('without microphone permission', async () => {
    const app = await RecordingApp.create();
    app.platform.audio.isPermissionGranted = false;

    await app.startRecording();

    expect(app.recorder.store.getState()).toMatchObject({
      status: 'idle',
      outcome: 'permissionDenied',
    });
  });

  test('when storage is low', async () => {
    const app = await RecordingApp.create();
    app.platform.sandbox.freeBytes = LOW_FREE_BYTES;

    await app.startRecording();

    expect(app.recorder.store.getState()).toMatchObject({ status: 'idle', outcome: 'storageFull' });
  });

  test('when the microphone is in use', async () => {
    const app = await RecordingApp.create();
    app.platform.audio.captureError = new Error('Session activation failed');

    await app.startRecording();

    expect(app.recorder.store.getState()).toMatchObject({ status: 'idle', outcome: 'startFailed' });
  });
});

test('stops and saves when storage runs low', async () => {
  const app = await RecordingApp.create();
  await app.startRecording();
  await app.platform.audio.advanceTime(60_000);

  app.platform.sandbox.freeBytes = LOW_FREE_BYTES;
  jest.advanceTimersByTime(STORAGE_CHECK_INTERVAL_MS);

  expect(await app.waitForOutcome()).toBe('stoppedForStorage');
  expect(await app.listDurationsMs()).toEqual([60_000]);
});

test('reports a recording without audio as empty', async () => {
  const app = await RecordingApp.create();
  await app.startRecording();

  await app.recorder.stop();

  expect(app.getOutcome()).toBe('empty');
});

test('keeps all 1,000 stamps of a two-hour recording', async () => {
  const app = await RecordingApp.create();
  const lines = Array.from({ length: 1000 }, (_, index) => `- 안건 ${index % 300}`);

  await app.recordLines(lines, 7200);

  const expectedLines = lines.map((line, index) => `${line} @${((index + 1) * 7200) / 1000}`);
  expect(await (await app.relaunch()).listStampedLines()).toEqual(expectedLines);
});
