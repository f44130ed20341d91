import { SpeechError, type SpokenWord } from '@/platform/speech';
import { decodeText, encodeText } from '@/services/files/bytes';
import { getTranscriptPath } from '@/services/recording/recordingPaths';
import { DEFAULT_SEARCH_OPTIONS } from '@/test/search/findPaths';

import { RecordingApp } from './RecordingApp';

const TWO_SENTENCES = [
  { text: '첫 문장', startMs: 0, endMs: 2000 },
  { text: '둘째 문장', startMs: 8000, endMs: 10_000 },
];

async function createApp(words: SpokenWord[] = TWO_SENTENCES) {
  const app = await RecordingApp.create();
  app.platform.speech.words = words;
  return app;
}

/** Uninterrupted speech, whose word boundaries do not align with chunk boundaries. */
function createSpeech(durationMs: number): SpokenWord[] {
  const wordMs = 730;
  return Array.from({ length: durationMs / wordMs }, (_, index) => ({
    text: `단어${index}`,
    startMs: index * wordMs,
    endMs: (index + 1) * wordMs,
  }));
}

function joinTexts(items: readonly { text: string }[] | null): string | undefined {
  return items?.map(({ text }) => text).join(' ');
}

async function readSpokenText(app: RecordingApp) {
  const { transcript } = await app.getLatestRecording();
  return joinTexts(transcript && (await app.vault.recordings.readTranscript(transcript.id)));
}

/** Records 200 s, and resolves when the second recognition request has started and hangs. */
async function suspendInSecondChunk(app: RecordingApp) {
  const { speech } = app.platform;
  const recognizeWords = speech.recognizeWords.bind(speech);
  const secondRequest = Promise.withResolvers<void>();
  jest
    .spyOn(speech, 'recognizeWords')
    .mockImplementationOnce(recognizeWords)
    .mockImplementationOnce(() => new Promise(() => secondRequest.resolve()));
  await app.startRecording();
  await app.platform.audio.advanceTime(200_000);
  await app.recorder.stop();
  await secondRequest.promise;
}

test('writes timed paragraphs beside the audio', async () => {
  const app = await createApp();

  const { audio } = await app.recordLines();
  await app.syncVault();

  expect(app.vault.source.getTexts()[getTranscriptPath(audio.path)]).toBe(
    '**0:00** 첫 문장\n\n**0:08** 둘째 문장\n',
  );
});

test('transcribes every word of a 60-minute recording exactly once', async () => {
  const words = createSpeech(3_600_000);
  const app = await createApp(words);

  await app.recordLines(['Budget'], 3_600_000);

  expect(await readSpokenText(app)).toBe(joinTexts(words));
});

test('reports its progress', async () => {
  const app = await createApp();

  await suspendInSecondChunk(app);

  expect(await app.vault.recordings.transcription.listJobs()).toMatchObject([
    { progress: 47 / 200 },
  ]);
});

test('does not start a second job while one is running', async () => {
  const app = await createApp();
  await suspendInSecondChunk(app);

  await app.startRecording('en-US');
  await app.typeLines(['Budget']);
  await app.recorder.stop();
  await app.syncVault();

  expect(app.platform.speech.requests.map(({ language }) => language)).toEqual(['ko-KR']);
});

test('continues after a relaunch without repeating finished chunks', async () => {
  const words = createSpeech(200_000);
  const terminatedApp = await createApp(words);
  await suspendInSecondChunk(terminatedApp);

  const app = await terminatedApp.relaunch();

  expect(await readSpokenText(app)).toBe(joinTexts(words));
  expect(app.platform.speech.requests.filter(({ range }) => range.startMs === 0)).toHaveLength(1);
});

test('repeats a request that fails once', async () => {
  const app = await createApp();
  jest
    .spyOn(app.platform.speech, 'recognizeWords')
    .mockRejectedValueOnce(new SpeechError('recognitionFailed', 'Connection interrupted'));

  await app.recordLines();

  expect(await readSpokenText(app)).toBe('첫 문장 둘째 문장');
});

test.each(['permissionDenied', 'unsupportedLanguage', 'recognitionFailed'] as const)(
  'keeps the recording and marks its transcript unavailable after %s',
  async (errorCode) => {
    const app = await createApp();
    app.platform.speech.errorCode = errorCode;

    const { audio } = await app.recordLines();

    expect(await app.vault.recordings.transcription.listJobs()).toMatchObject([
      { audioId: audio.id, failure: errorCode },
    ]);
  },
);

test('marks the transcript of a silent recording unavailable', async () => {
  const app = await createApp([]);

  await app.recordLines();

  expect(await app.vault.recordings.transcription.listJobs()).toMatchObject([
    { failure: 'noSpeech' },
  ]);
});

test.each(['ko-KR', 'en-US'])('a retry transcribes in %s', async (language) => {
  const app = await createApp();
  app.platform.speech.errorCode = 'unsupportedLanguage';
  const { audio } = await app.recordLines();
  app.platform.speech.errorCode = null;

  await app.vault.recordings.transcription.requestTranscript(audio.id, language);
  await app.vault.recordings.transcription.runJobs();

  expect(await readSpokenText(app)).toBe('첫 문장 둘째 문장');
  expect(app.platform.speech.requests.at(-1)?.language).toBe(language);
});

test('transcribing again replaces the transcript', async () => {
  const app = await createApp();
  const { audio } = await app.recordLines();
  app.platform.speech.words = [{ text: 'Hello', startMs: 0, endMs: 500 }];

  await app.vault.recordings.transcription.requestTranscript(audio.id, 'en-US');
  await app.vault.recordings.transcription.runJobs();

  expect(await readSpokenText(app)).toBe('Hello');
});

test('a search for spoken words leads to the note and the time of their paragraph', async () => {
  const app = await createApp();
  const { audio } = await app.recordLines();
  const { index, search, recordings } = app.vault;
  await index.waitUntilIdle();

  const { entryIds, terms } = await search.findNotes('문장 둘째', DEFAULT_SEARCH_OPTIONS);
  const targets = await Promise.all(
    entryIds.map((id) => recordings.findTranscriptTarget(id, terms)),
  );

  expect(targets).toEqual([
    { entryId: app.noteId, playback: { audioId: audio.id, offsetMs: 8000 } },
  ]);
});

test('a transcript that is opened as a note offers its audio', async () => {
  const app = await createApp();
  const { audio } = await app.recordLines();

  const transcriptApp = await app.relaunch(getTranscriptPath(audio.path));

  expect((await transcriptApp.getLatestRecording()).audio.id).toBe(audio.id);
});

test('transcribing again keeps a correction as a version', async () => {
  const app = await createApp();
  const { audio, transcript } = await app.recordLines();
  const { files, history, recordings } = app.vault;
  await files.saveFile(await files.readFile(transcript.id), encodeText('corrected'));

  await recordings.transcription.requestTranscript(audio.id, 'en-US');
  await recordings.transcription.runJobs();

  const [latestVersion] = await history.listVersions(transcript.id);
  expect(decodeText(await history.readVersion(latestVersion.id))).toBe('corrected');
});
