import { CalendarScreen } from './CalendarScreen';

export const CALENDAR_ROUTES = [
  { name: 'Calendar', component: CalendarScreen },
];
