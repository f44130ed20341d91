import type { SandboxPath } from '@/platform/sandbox';
import { Playback, type Track } from '@/services/recording/playback';
import { SourceError } from '@/services/sources/sourceError';
import { encodeFakeAudio, FakeAudioEngine } from '@/test/fakes/FakeAudioEngine';
import { InMemorySandbox } from '@/test/fakes/InMemorySandbox';

const AUDIO_PATH: SandboxPath = 'cache/meeting.m4a';
const track: Track = {
  ownerId: 'view',
  audioId: 1,
  title: 'Meeting',
  fetchFile: async () => AUDIO_PATH,
};

async function createPlayback(bytes = encodeFakeAudio(60_000)) {
  const sandbox = new InMemorySandbox();
  const audio = new FakeAudioEngine(sandbox);
  await sandbox.writeFile(AUDIO_PATH, bytes);
  return { audio, playback: new Playback({ audio }) };
}

test('plays from the requested offset', async () => {
  const { audio, playback } = await createPlayback();

  await playback.play(track, 12_000);
  await audio.advanceTime(500);

  expect(playback.store.getState()).toMatchObject({ status: 'playing', positionMs: 12_500 });
});

test('holds its position while paused', async () => {
  const { audio, playback } = await createPlayback();
  await playback.play(track, 12_000);

  playback.pause();
  await audio.advanceTime(5000);

  expect(playback.store.getState()).toMatchObject({ status: 'paused', positionMs: 12_000 });
});

test('restarts from offset 0 when played at the end', async () => {
  const { audio, playback } = await createPlayback();

  await playback.play(track, 60_000);
  await audio.advanceTime(1000);

  expect(playback.store.getState().positionMs).toBe(1000);
});

test.each([
  [-15_000, 0],
  [75_000, 60_000],
])('clamps a seek to %d ms to %d ms', async (offsetMs, expectedMs) => {
  const { playback } = await createPlayback();
  await playback.play(track, 1000);

  await playback.seekTo(offsetMs);

  expect(playback.store.getState().positionMs).toBe(expectedMs);
});

test('applies the chosen rate to the next track', async () => {
  const { audio, playback } = await createPlayback();
  playback.cycleRate();

  await playback.play(track, 0);
  await audio.advanceTime(4000);

  expect(playback.store.getState().positionMs).toBe(5000);
});

test('stops one track when another starts', async () => {
  const { audio, playback } = await createPlayback();
  await playback.play(track, 0);

  await playback.play({ ...track, audioId: 2 }, 0);

  expect(audio.players.map((player) => player.isPlaying)).toEqual([false, true]);
});

test('starts at the last offset that was requested during the download', async () => {
  const { audio, playback } = await createPlayback();

  await Promise.all([playback.play(track, 10_000), playback.play(track, 20_000)]);

  expect(audio.players).toMatchObject([{ isPlaying: true, positionMs: 20_000 }]);
});

test('creates no player when it is unloaded during the download', async () => {
  const { audio, playback } = await createPlayback();

  const loading = playback.play(track, 0);
  playback.unload();
  await loading;

  expect(audio.players).toEqual([]);
});

test('reports a failed download', async () => {
  const { playback } = await createPlayback();
  const fetchFile = () => Promise.reject(new SourceError('unreachable', 'No connection'));

  await playback.play({ ...track, fetchFile }, 0);

  expect(playback.store.getState().status).toBe('downloadFailed');
});

test('reports a file that is not audio', async () => {
  const { playback } = await createPlayback(new Uint8Array([1, 2, 3]));

  await playback.play(track, 0);

  expect(playback.store.getState().status).toBe('unplayable');
});
