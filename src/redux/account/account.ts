import { buildRequest } from '@/services/api/requests';
import type { Schemas, User } from '@/services/api/types';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { correctRejectedSave } from '@/redux/sync/corrections';
import { pickChangedFields } from '@/redux/sync/entityWrites';
import type { AppThunk, RootState } from '@/app/store';
import { queueWrite } from '@/redux/sync/writeQueue';
import type { Write } from '@/redux/sync/writes';

const userSelectors = createEntitySelectors('users');

export function selectUser(state: RootState): User | undefined {
  return userSelectors.selectById(state, state.session.userId);
}

/** If the profile's last save was rejected, corrects and retries that save. */
export function updateAccount(
  user: User,
  fields: Schemas['AccountUpdate'],
): AppThunk {
  const body = pickChangedFields(user, fields);
  const write: Write = {
    label: 'Your profile',
    request: buildRequest('patch', '/account', { body }),
    changes: [{ entity: 'users', id: user.id, kind: 'update', fields: body }],
  };
  return dispatch => {
    if (!dispatch(correctRejectedSave(write, '/account'))) {
      dispatch(queueWrite(write));
    }
  };
}
