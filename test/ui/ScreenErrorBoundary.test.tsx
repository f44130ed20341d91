import { fireEvent, render, screen } from '@testing-library/react-native';

import { ScreenErrorBoundary } from '@/components/ui/ScreenErrorBoundary';
import { Text } from '@/components/ui/Text';
import { i18n } from '@/i18n/i18n';

function Content({ shouldThrow }: { shouldThrow: boolean }) {
  if (shouldThrow) throw new Error('Content was rendered with shouldThrow');
  return <Text>Recovered</Text>;
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('explains a render error in the interface language', async () => {
  await i18n.changeLanguage('ko');

  await render(<Content shouldThrow />, { wrapper: ScreenErrorBoundary });

  expect(screen.getByText('문제가 생겼어요')).toBeOnTheScreen();
});

test('Retry renders the screen again', async () => {
  await i18n.changeLanguage('en');
  await render(<Content shouldThrow />, { wrapper: ScreenErrorBoundary });
  await screen.rerender(<Content shouldThrow={false} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
