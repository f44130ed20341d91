import { renderHook } from '@testing-library/react-native';

import { dispatchKeyCommand, useKeyCommand } from '@/hooks/navigation/useKeyCommand';

let handledCommands: string[] = [];

function registerFindHandler(name: string, options?: Parameters<typeof useKeyCommand>[2]) {
  return renderHook(() => useKeyCommand('f', () => handledCommands.push(name), options));
}

beforeEach(() => {
  handledCommands = [];
});

test('a handler takes precedence over a fallback that registered later', async () => {
  await registerFindHandler('findInNote');
  await registerFindHandler('searchVault', { isFallback: true });

  dispatchKeyCommand('f');

  expect(handledCommands).toEqual(['findInNote']);
});

test('the fallback runs when the handler is disabled', async () => {
  await registerFindHandler('searchVault', { isFallback: true });
  await registerFindHandler('findInNote', { isEnabled: false });

  dispatchKeyCommand('f');

  expect(handledCommands).toEqual(['searchVault']);
});

test('an unmounted handler no longer runs', async () => {
  const { unmount } = await registerFindHandler('findInNote');
  await unmount();

  dispatchKeyCommand('f');

  expect(handledCommands).toEqual([]);
});
