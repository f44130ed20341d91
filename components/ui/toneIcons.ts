import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** Accent and error are close in hue, so a tone is always shown with its icon. */
export const TONE_ICONS = {
  accent: Info,
  error: CircleAlert,
  success: CircleCheck,
  warning: TriangleAlert,
};
