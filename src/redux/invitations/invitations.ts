import type { Invitation } from '@/domain/invitations';
import { buildRequest } from '@/services/api/requests';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { queueWrite } from '@/redux/sync/writeQueue';

export const invitationSelectors = createEntitySelectors('invitations');

export function revokeInvitation({ id }: Invitation) {
  return queueWrite({
    label: 'Withdrawn invitation',
    request: buildRequest('delete', '/invitations/{invitation_id}', {
      path: { invitation_id: id },
    }),
    changes: [{ entity: 'invitations', id, kind: 'delete' }],
  });
}
