import type { ScreenTable } from '@/navigation/routes';
import { MessagesScreen } from './MessagesScreen';
import { ThreadScreen } from './ThreadScreen';

export type MessageRoutes = {
  Messages: undefined;
  /** `threadId` is a contact's id, or an address that no contact has. */
  Thread: { threadId: string };
};

export const MESSAGE_SCREENS: ScreenTable<MessageRoutes> = {
  Messages: { component: MessagesScreen, path: 'messages' },
  Thread: { component: ThreadScreen, path: 'messages/:threadId' },
};
