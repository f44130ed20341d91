import { decodeText, encodeText } from '@/services/files/bytes';
import { rewriteLinkPaths } from '@/services/links/rewriteLinkPaths';

function renameOld(text: string, newPath: string): string | null {
  return decodeText(
    rewriteLinkPaths(encodeText(text), (path) => (path === 'Old' ? newPath : null)),
  );
}

test.each([
  ['| [[Old\\|T]] |', 'Old2', '| [[Old2\\|T]] |'],
  ['[[Old#H|see Old]]', 'New (2027)', '[[New (2027)#H|see Old]]'],
  ['![[ Old #^id]]', '$& 새', '![[ $& 새 #^id]]'],
  ['[Old](Old#A%20B "Old")', '새 글 (1)', '[Old](새%20글%20%281%29#A%20B "Old")'],
  ['[Old](<Old>)', '새 글 (100%)', '[Old](<새 글 (100%25)>)'],
  ['[![](Old)](Old)', 'New', '[![](New)](New)'],
  ['---\nup: "[[Old]]"\n---', 'New', '---\nup: "[[New]]"\n---'],
  ["---\nup: '[[Old]]'\n---", "Bob's", "---\nup: '[[Bob''s]]'\n---"],
])('rewrites %j with the path %j', (text, newPath, expectedText) => {
  expect(renameOld(text, newPath)).toBe(expectedText);
});

test.each(['Old', '[[Older]]', '[[Other|Old]]', '`[[Old]]`', '```\n[[Old]]\n```'])(
  'leaves %j',
  (text) => {
    expect(renameOld(text, 'New')).toBe(text);
  },
);

test('keeps a BOM, mixed line endings, NFD text and a missing final newline', () => {
  const createText = (path: string) =>
    `\uFEFF---\r\n# comment\r\n---\r\n${'회의'.normalize('NFD')}  \n😀 [[${path}]]\r\n\tend`;

  expect(renameOld(createText('Old'), 'New')).toBe(createText('New'));
});

test('leaves a note that is not UTF-8', () => {
  const bytes = Uint8Array.of(0xc8, 0xb8, 0xc0, ...encodeText('[[Old]]'));

  expect(rewriteLinkPaths(bytes, () => 'New')).toBe(bytes);
});
