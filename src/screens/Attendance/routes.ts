import type { ScreenTable } from '@/navigation/routes';
import { EventAttendanceScreen } from './EventAttendanceScreen';

export type AttendanceRoutes = {
  EventAttendance: { eventId: string };
};

export const ATTENDANCE_SCREENS: ScreenTable<AttendanceRoutes> = {
  EventAttendance: {
    component: EventAttendanceScreen,
    path: 'events/:eventId/attendance',
  },
};
