import { expect, test } from '../e2e/support/fixtures';
import { SearchDriver } from '../e2e/support/SearchDriver';

test('Exact phrase "주일 예배" leaves out the note with "주일 오후 예배"', async ({
  app,
  server,
}) => {
  server.writeFiles({
    'Contiguous.md': '주일 예배는 11시',
    'Separated.md': '주일 오후 예배는 2시',
  });
  await app.connectWebDav(server.url);
  const search = new SearchDriver(app);
  await search.enterQuery('주일 예배');
  await expect(search.getRows()).toHaveCount(2);

  await search.toggleOption('exactPhrase');

  await expect.poll(() => search.listTitles()).toEqual(['Contiguous']);
});
