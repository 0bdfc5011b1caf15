import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { isValidDate } from '@/domain/calendar/dateRanges';
import type { TabRoutes } from '@/navigation/routes';
import type { CalendarPeriod, PlanView } from './routes';

export const VIEW_LABELS: Record<PlanView, string> = {
  calendar: 'Calendar',
  tasks: 'Tasks',
  habits: 'Habits',
};

export const PERIOD_LABELS: Record<CalendarPeriod, string> = {
  day: 'Day',
  week: 'Week',
  month: 'Month',
};

/** Returns the Plan tab's parameters, without the invalid values that a deep link can contain. */
export function usePlanParams() {
  const { setParams } = useNavigation<NavigationProp<TabRoutes, 'Plan'>>();
  const { view, date, period } =
    useRoute<RouteProp<TabRoutes, 'Plan'>>().params ?? {};
  return {
    view: view && Object.hasOwn(VIEW_LABELS, view) ? view : 'calendar',
    date: date && isValidDate(date) ? date : undefined,
    period: period && Object.hasOwn(PERIOD_LABELS, period) ? period : 'day',
    setParams,
  };
}
