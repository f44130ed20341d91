import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';

import { renderVaultTab, runAndSettle } from './renderVaultTab';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Renders a tab that shows how often its query has read. */
async function renderQuery(options = {}) {
  let readCount = 0;

  function QueryTab() {
    const { data } = useVaultQuery(['readCount'], async () => ++readCount, options);
    return <Text>Read {data}</Text>;
  }

  const progress = { phase: 'downloading', completedCount: 0, totalCount: 1000 };
  const tabs = await renderVaultTab(QueryTab, { sync: { getStatus: () => ({ progress }) } });
  await screen.findByText('Read 1');
  return { ...tabs, getReadCount: () => readCount };
}

test('a query reads again after an event', async () => {
  const { events } = await renderQuery();

  await runAndSettle(() => events.emit('metadataChanged'));

  expect(screen.getByText('Read 2')).toBeOnTheScreen();
});

test('a query ignores events that are not in refreshOn', async () => {
  const { events, getReadCount } = await renderQuery({ refreshOn: ['indexChanged'] });

  await runAndSettle(() => events.emit('metadataChanged'));

  expect(getReadCount()).toBe(1);
});

test('a query on a hidden tab does not read', async () => {
  const { events, showTab, getReadCount } = await renderQuery();
  await showTab('Empty');

  await runAndSettle(() => events.emit('indexChanged'));

  expect(getReadCount()).toBe(1);
});

test('a tab shows the changes made while it was hidden', async () => {
  const { events, showTab } = await renderQuery({ refreshOn: ['indexChanged'] });
  await showTab('Empty');
  await runAndSettle(() => events.emit('indexChanged'));

  await showTab('Main');

  expect(screen.getByText('Read 2')).toBeOnTheScreen();
});

test('returning to a tab reads nothing when no event in refreshOn occurred', async () => {
  const { showTab, getReadCount } = await renderQuery({ refreshOn: ['indexChanged'] });
  await showTab('Empty');

  await showTab('Main');

  expect(getReadCount()).toBe(1);
});

test('a result is not reused after its vault has been inactive', async () => {
  const { showTab, stopRefresh } = await renderQuery({ refreshOn: ['indexChanged'] });
  await showTab('Empty');
  await runAndSettle(stopRefresh);

  await showTab('Main');

  expect(screen.getByText('Read 2')).toBeOnTheScreen();
});

test('a local change is read at once during a large download', async () => {
  const { events, getReadCount } = await renderQuery();
  await act(async () => events.emit('entriesChanged', { origin: 'sync', entryIds: [1] }));
  await screen.findByText('Read 2');

  await act(async () => events.emit('entriesChanged', { origin: 'local', entryIds: [2] }));

  expect(getReadCount()).toBe(3);
});
