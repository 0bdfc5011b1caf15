import type { ScreenTable } from '@/navigation/routes';
import { EventAttendanceScreen } from './EventAttendanceScreen';

export type AttendanceRoutes = {
  /** `eventId` is the id of a series or of any of its events. `date` is an original date. */
  EventAttendance: { eventId: string; date?: string };
};

export const ATTENDANCE_SCREENS: ScreenTable<AttendanceRoutes> = {
  EventAttendance: {
    component: EventAttendanceScreen,
    path: 'events/:eventId/attendance',
  },
};
