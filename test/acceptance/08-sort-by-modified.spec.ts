import { expect, test } from '../e2e/support/fixtures';
import { SearchDriver } from '../e2e/support/SearchDriver';

test('sorting by modified date lists the newest first, with dates', async ({ app, server }) => {
  server.writeFiles({ 'Budget.md': 'budget' }, Date.parse('2021-03-05T12:00'));
  server.writeFiles({ 'Minutes.md': 'budget' }, Date.parse('2023-11-20T12:00'));
  server.writeFiles({ 'Plan.md': 'budget' }, Date.parse('2022-07-14T12:00'));
  await app.connectWebDav(server.url);
  const search = new SearchDriver(app);
  await search.enterQuery('budget');

  await search.selectSort('modified');

  await expect.poll(() => search.listTitles()).toEqual(['Minutes', 'Plan', 'Budget']);
  await expect(app.getRow('Minutes')).toContainText('Nov 20, 2023');
  await expect(app.getRow('Plan')).toContainText('Jul 14, 2022');
  await expect(app.getRow('Budget')).toContainText('Mar 5, 2021');
});
