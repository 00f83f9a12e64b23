import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Layers from 'lucide-react-native/icons/layers';
import Sun from 'lucide-react-native/icons/sun';

export const LEVEL_ICONS = {
  daily: Sun,
  weekly: Layers,
  monthly: CalendarDays,
};
