import type { Account } from './ServerDriver';

/** Returns the landing page's URL. Its path is also the app's deep link. */
export async function createInvitation(
  inviter: Account,
  spaceId: string,
): Promise<URL> {
  const { url } = await inviter.api.call('post', '/invitations', {
    body: { target_kind: 'space', target_id: spaceId },
  });
  return new URL(url);
}
