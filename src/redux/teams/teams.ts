import { createSelector } from '@reduxjs/toolkit';
import { chooseDefaultChannels } from '@/domain/teams/reachability';
import type { Team } from '@/domain/teams/teams';
import type { Channel, Contact } from '@/services/api/types';
import type { RecordChange } from '@/redux/sync/writes';
import { sortByName } from '@/text/search';
import { selectSortedContacts } from '@/redux/contacts/contacts';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { createEntityWrites } from '@/redux/sync/entityWrites';
import type { AppThunk, RootState } from '@/app/store';
import { selectAlertsByTeamId } from './teamAlerts';
import type { UndoWrite } from '@/redux/sync/writeQueue';

export const teamSelectors = createEntitySelectors('teams');

export const selectSortedTeams = createSelector(
  [teamSelectors.selectAll],
  teams => sortByName(teams),
);

/** Returns a team's members by name. A deleted contact is left out before the server has removed it. */
export const selectTeamMembers = createSelector(
  [teamSelectors.selectById, selectSortedContacts],
  (team, contacts): Contact[] => {
    const memberIds = new Set(team?.member_ids);
    return contacts.filter(contact => memberIds.has(contact.id));
  },
);

/** A new alert repeats the channels of the team's latest one. */
export function selectDefaultAlertChannels(
  state: RootState,
  teamId: string,
): Channel[] {
  const latestAlert = selectAlertsByTeamId(state).get(teamId)?.[0];
  return (
    latestAlert?.channels ??
    chooseDefaultChannels(
      selectTeamMembers(state, teamId),
      state.cache.availableChannels,
    )
  );
}

const teamWrites = createEntityWrites({
  selectors: teamSelectors,
  path: '/teams',
  buildRecord: body => ({ member_ids: [], ...body }),
  getLabel: team => team.name,
});

export const { createRecord: createTeam, updateRecord: updateTeam } =
  teamWrites;

export function setTeamMembership(
  teamId: string,
  contactId: string,
  isMember: boolean,
): AppThunk {
  return updateTeam(teamId, {
    member_ids: isMember ? { add: [contactId] } : { remove: [contactId] },
  });
}

export function deleteTeam(team: Team): AppThunk<UndoWrite> {
  return (dispatch, getState) => {
    const alerts = selectAlertsByTeamId(getState()).get(team.id) ?? [];
    const deletions = alerts.flatMap(({ id }): RecordChange[] => [
      { entity: 'team_alerts', id, kind: 'delete' },
      { entity: 'reminders', id, kind: 'delete' },
    ]);
    return dispatch(teamWrites.deleteRecord(team, deletions));
  };
}
