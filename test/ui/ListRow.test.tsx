import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ListRow } from '@/components/ui/ListRow';

test('VoiceOver can run a swipe action without swiping', async () => {
  const performedActions: string[] = [];
  const swipeActions = ['Rename', 'Delete'].map((label) => ({
    label,
    onPress: () => performedActions.push(label),
  }));
  await render(
    <ListRow
      title="Plan"
      swipeActions={swipeActions}
      onPress={() => performedActions.push('Open')}
    />,
    { wrapper: GestureHandlerRootView },
  );

  await fireEvent(screen.getByRole('button', { name: 'Plan' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Delete' },
  });

  expect(performedActions).toEqual(['Delete']);
});
