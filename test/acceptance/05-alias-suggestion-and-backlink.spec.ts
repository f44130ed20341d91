import { expect, test } from '@/test/e2e/support/noteFixtures';

test('5. an alias suggestion writes a link that appears in the backlinks of its target', async ({
  app,
  note,
  server,
}) => {
  server.writeFiles({
    '1월 기획.md': '---\naliases: [회의록]\n---\n봄 일정 확정\n',
    '메모.md': '자세한 내용은 ',
  });
  await app.connectWebDav(server.url);
  await note.openPath('메모');

  await note.typeAtEnd('[[회의');
  await note.getSuggestions().getByText('Alias of 1월 기획').click();
  await expect.poll(() => server.readText('메모.md')).toBe('자세한 내용은 [[1월 기획|회의록]]');

  await note.goBack();
  await note.openPath('1월 기획');
  const backlinks = await note.expandBacklinks(1);
  await expect(backlinks.getByRole('button')).toHaveAccessibleName('메모 자세한 내용은 회의록');
});
