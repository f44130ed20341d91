import { expect, test } from '../e2e/support/fixtures';
import { RecordingDriver } from '../e2e/support/RecordingDriver';

const TOLERANCE_MS = 1000;

test('tapping the second of three recorded lines plays from its offset', async ({
  app,
  server,
}) => {
  const recording = await RecordingDriver.openNote(app, server);
  const recordUntil = (offsetMs: number) =>
    expect
      .poll(() => recording.getRecordedMs(), { intervals: [100] })
      .toBeGreaterThanOrEqual(offsetMs);
  await recording.startRecording();
  await recording.typeLine('Opening');
  await recordUntil(10_000);
  const earliestOffsetMs = await recording.getRecordedMs();
  await recording.typeLine('Budget');
  const latestOffsetMs = await recording.getRecordedMs();
  await recordUntil(20_000);
  await recording.typeLine('Venue');
  await recordUntil(30_000);
  await recording.stopRecording();
  await expect(recording.getStampLabels().nth(1)).toBeEnabled();
  const getPlaybackStartMs = await recording.observePlaybackStart();

  await app.getEditor().getByText('Budget').click();

  // Truncated to whole seconds, as the timer is.
  const startMs = Math.floor((await getPlaybackStartMs()) / 1000) * 1000;
  expect(startMs).toBeGreaterThanOrEqual(earliestOffsetMs - TOLERANCE_MS);
  expect(startMs).toBeLessThanOrEqual(latestOffsetMs + TOLERANCE_MS);
  await expect
    .poll(() => server.listFilePaths())
    .toContainEqual(expect.stringMatching(/^Meeting\.assets\/[\d-]+\.m4a$/));
});
