import { buildRequest } from '@/services/api/requests';
import type { Schemas, User } from '@/services/api/types';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { pickChangedFields } from '@/redux/sync/entityWrites';
import type { RootState } from '@/app/store';
import { queueWrite } from '@/redux/sync/writeQueue';

const userSelectors = createEntitySelectors('users');

export function selectUser(state: RootState): User | undefined {
  return userSelectors.selectById(state, state.session.userId);
}

export function updateAccount(user: User, fields: Schemas['AccountUpdate']) {
  const body = pickChangedFields(user, fields);
  return queueWrite({
    label: 'Your profile',
    request: buildRequest('patch', '/account', { body }),
    changes: [{ entity: 'users', id: user.id, kind: 'update', fields: body }],
  });
}
