import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useSyncStatus } from '@/hooks/sync/useSyncStatus';

import { renderVaultTab, runAndSettle } from './renderVaultTab';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function StatusTab() {
  return <Text>{useSyncStatus().pendingCount} pending</Text>;
}

/** Changes `pendingCount` from 0 to 1 while the tab that shows it is hidden. */
async function changeStatusOnHiddenTab() {
  let status = { pendingCount: 0 };
  const { events, showTab } = await renderVaultTab(StatusTab, {
    sync: { getStatus: () => status },
  });
  await showTab('Empty');
  status = { pendingCount: 1 };
  await runAndSettle(() => events.emit('syncStatusChanged'));
  return { showTab };
}

test('a hidden tab does not render a sync status change', async () => {
  await changeStatusOnHiddenTab();

  expect(screen.getByText('0 pending', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a tab shows the sync status that changed while it was hidden', async () => {
  const { showTab } = await changeStatusOnHiddenTab();

  await showTab('Main');

  expect(screen.getByText('1 pending')).toBeOnTheScreen();
});
