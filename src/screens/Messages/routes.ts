import type { ScreenTable } from '@/navigation/routes';
import { MessagesScreen } from './MessagesScreen';

export type MessageRoutes = {
  Messages: undefined;
};

export const MESSAGE_SCREENS: ScreenTable<MessageRoutes> = {
  Messages: { component: MessagesScreen, path: 'messages' },
};
