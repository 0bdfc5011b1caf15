import type { Space, SpaceMember } from '@/domain/money/types';
import { toIsoInstant } from '@/domain/time';
import { createMultiEntrySelector } from '@/redux/cache/createMultiEntrySelector';
import { buildRequest } from '@/services/api/requests';
import type { Schemas, User } from '@/services/api/types';
import { compareText } from '@/text/search';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { createEntityWrites } from '@/redux/sync/entityWrites';
import type { AppThunk, RootState } from '@/app/store';
import { queueWrite } from '@/redux/sync/writeQueue';

export const spaceSelectors = createEntitySelectors('spaces');
export const memberSelectors = createEntitySelectors('space_members');
export const activitySelectors = createEntitySelectors('space_activities');

export const DEFAULT_SPACE_SETTINGS = {
  month_start_day: 1,
  budgets_include_shares: false,
  default_split_mode: 'equal',
  default_shares: [],
} satisfies Partial<Space>;

/** The input selector of a selector that is called with `(state, spaceId)`. */
export const getSpaceIdArgument = (_state: RootState, spaceId: string) =>
  spaceId;

/** Returns the personal space, then the shared ones by name. */
export const selectSortedSpaces = createMultiEntrySelector(
  [spaceSelectors.selectAll],
  spaces =>
    [...spaces].sort(
      (first, second) =>
        compareText(first.kind, second.kind) ||
        compareText(first.name, second.name),
    ),
);

export const selectSharedSpaces = createMultiEntrySelector(
  [selectSortedSpaces],
  spaces => spaces.filter(space => space.kind === 'shared'),
);

/** Returns undefined until the first sync. */
export function selectPersonalSpace(state: RootState): Space | undefined {
  return selectSortedSpaces(state).find(space => space.kind === 'personal');
}

/** Returns the space's members, also the inactive ones: the user first, then by name. */
export const selectSpaceMembers = createMultiEntrySelector(
  [
    memberSelectors.selectAll,
    (state: RootState) => state.session.userId,
    getSpaceIdArgument,
  ],
  (members, userId, spaceId) =>
    members
      .filter(member => member.space_id === spaceId)
      .sort(
        (first, second) =>
          Number(second.user_id === userId) -
            Number(first.user_id === userId) ||
          compareText(first.name, second.name),
      ),
);

export function selectOwnMember(
  state: RootState,
  spaceId: string,
): SpaceMember | undefined {
  return selectSpaceMembers(state, spaceId).find(
    member => member.user_id === state.session.userId,
  );
}

/** Creates a shared space. Its default categories arrive with the next sync. */
export function createSpace(
  user: User,
  body: Schemas['SpaceCreate'],
): AppThunk {
  return (dispatch, _getState, { platform }) => {
    const { member_id: memberId, ...fields } = body;
    const createdAt = toIsoInstant(platform.clock.now());
    const space: Space = {
      ...DEFAULT_SPACE_SETTINGS,
      ...fields,
      kind: 'shared',
      created_at: createdAt,
    };
    const member: SpaceMember = {
      id: memberId,
      space_id: space.id,
      user_id: user.id,
      name: user.name ?? '',
      is_active: true,
      created_at: createdAt,
    };
    dispatch(
      queueWrite({
        label: space.name,
        request: buildRequest('post', '/spaces', { body }),
        changes: [
          { entity: 'spaces', id: space.id, kind: 'create', record: space },
          {
            entity: 'space_members',
            id: memberId,
            kind: 'create',
            record: member,
          },
        ],
      }),
    );
  };
}

export function updateSpace(space: Space, fields: Schemas['SpaceUpdate']) {
  return queueWrite({
    label: fields.name ?? space.name,
    request: buildRequest('patch', '/spaces/{space_id}', {
      path: { space_id: space.id },
      body: fields,
    }),
    changes: [{ entity: 'spaces', id: space.id, kind: 'update', fields }],
  });
}

/** The server deletes a space when the last member with an account leaves. */
export function leaveSpace(space: Space, ownMember: SpaceMember) {
  return queueWrite({
    label: space.name,
    request: buildRequest('patch', '/space-members/{member_id}', {
      path: { member_id: ownMember.id },
      body: { is_active: false },
    }),
    changes: [{ entity: 'spaces', id: space.id, kind: 'delete' }],
  });
}

/** Adds a member without an account. */
export const { createRecord: createMember } = createEntityWrites({
  selectors: memberSelectors,
  path: '/space-members',
  buildRecord: (body, now) => ({
    ...body,
    user_id: null,
    is_active: true,
    created_at: toIsoInstant(now),
  }),
  getLabel: member => member.name,
});

/** Removes any other member with `is_active: false`; renames or restores one without an account. */
export function updateMember(
  member: SpaceMember,
  fields: Schemas['SpaceMemberUpdate'],
) {
  return queueWrite({
    label: member.name,
    request: buildRequest('patch', '/space-members/{member_id}', {
      path: { member_id: member.id },
      body: fields,
    }),
    changes: [
      { entity: 'space_members', id: member.id, kind: 'update', fields },
    ],
  });
}

/** Needs a connection, because the server rewrites every record of the member. */
export function mergeMember(
  memberId: string,
  targetMemberId: string,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { accountSync, api }) => {
    // A queued write that names the member would be refused afterwards.
    await accountSync.syncNow();
    await api.call('post', '/space-members/{member_id}/merge', {
      path: { member_id: memberId },
      body: { target_member_id: targetMemberId },
    });
    await accountSync.syncNow();
  };
}
