import { useKeyboardState } from 'react-native-keyboard-controller';

/** A hardware keyboard reports only the height of its shortcut bar, which is less than this. */
const MIN_SOFTWARE_KEYBOARD_HEIGHT = 120;

export function useIsSoftwareKeyboardVisible(): boolean {
  return useKeyboardState(
    ({ isVisible, height }) => isVisible && height >= MIN_SOFTWARE_KEYBOARD_HEIGHT,
  );
}
