import { MAX_INLINE_IMAGE_BYTES } from '@/services/attachments/attachments';
import { parseLinkTarget } from '@/services/markdown/linkTarget';
import { SourceError } from '@/services/sources/sourceError';
import { createTestVault } from '@/test/support/createTestVault';

const TEXTS_BY_PATH = {
  'Source.md': '',
  'Plan.md': '\uFEFF---\r\ntags: [a]\r\n---\r\n# One\r\nfirst ^id\r\n\r\n# Two\r\nsecond\r\n',
  'files/Photo.PNG': '사진'.repeat(5000),
  'files/talk.m4a': 'audio',
  'files/report.pdf': 'document',
};

async function loadEmbed(target: string, extraTexts: Record<string, string> = {}) {
  const vault = await createTestVault({ ...TEXTS_BY_PATH, ...extraTexts });
  return vault.attachments.loadEmbed('Source.md', parseLinkTarget(target));
}

test.each([
  ['Plan', '# One\nfirst ^id\n\n# Two\nsecond'],
  ['Plan#Two', '# Two\nsecond'],
  ['Plan#^id', 'first'],
])('![[%s]] has only the targeted text', async (target, expectedText) => {
  expect(await loadEmbed(target)).toEqual({
    kind: 'note',
    path: 'Plan.md',
    title: 'Plan',
    text: expectedText,
  });
});

test('an image is a data URI of its bytes', async () => {
  const expectedBase64 = Buffer.from(TEXTS_BY_PATH['files/Photo.PNG']).toString('base64');

  expect(await loadEmbed('photo.png#invert')).toEqual({
    kind: 'image',
    dataUri: `data:image/png;base64,${expectedBase64}`,
  });
});

test('an image over the inline limit is a file card', async () => {
  const embed = await loadEmbed('scan.png', { 'scan.png': 'x'.repeat(MAX_INLINE_IMAGE_BYTES + 1) });

  expect(embed.kind).toBe('file');
});

test.each([
  ['talk.m4a', 'audio'],
  ['report.pdf#page=3', 'file'],
])('![[%s]] is a card of kind %s', async (target, expectedKind) => {
  expect((await loadEmbed(target)).kind).toBe(expectedKind);
});

test.each(['Absent', 'absent.png', 'Plan#Three'])('![[%s]] is missing', async (target) => {
  expect(await loadEmbed(target)).toEqual({ kind: 'unavailable', reason: 'missing' });
});

describe('while the source is unreachable', () => {
  const link = parseLinkTarget('Photo.PNG');
  const rejectDownload = () => Promise.reject(new SourceError('unreachable', 'No connection'));

  test('an image that was never fetched is unavailable', async () => {
    const { attachments, source } = await createTestVault(TEXTS_BY_PATH);
    source.downloadFile = rejectDownload;

    expect(await attachments.loadEmbed('Source.md', link)).toMatchObject({ reason: 'offline' });
  });

  test('an image that was fetched before loads from the cache', async () => {
    const { attachments, source } = await createTestVault(TEXTS_BY_PATH);
    await attachments.loadEmbed('Source.md', link);
    source.downloadFile = rejectDownload;

    expect(await attachments.loadEmbed('Source.md', link)).toMatchObject({ kind: 'image' });
  });
});
