import type { ReactNode } from 'react';
import type { Team } from '@/domain/teams/teams';
import type { Contact } from '@/services/api/types';

export interface TeamTabProps {
  team: Team;
  members: Contact[];
  header: ReactNode;
}
