import type { ScreenTable } from '@/navigation/routes';
import { AssistantScreen } from './AssistantScreen';

export type AssistantRoutes = { Assistant: undefined };

export const ASSISTANT_SCREENS: ScreenTable<AssistantRoutes> = {
  Assistant: { component: AssistantScreen, path: 'assistant' },
};
