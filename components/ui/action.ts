import type { LucideIcon } from 'lucide-react-native';

/** A labelled command, as shown by a button, a menu row or a swipe action. */
export interface Action {
  label: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  onPress(): void;
}
