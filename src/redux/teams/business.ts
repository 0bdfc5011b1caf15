import { createSelector } from '@reduxjs/toolkit';
import { deriveId } from '@/domain/ids';
import type { EntityRecord } from '@/services/api/types';
import { selectSortedContacts } from '@/redux/contacts/contacts';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { createEntityWrites } from '@/redux/sync/entityWrites';
import type { RootState } from '@/app/store';

export type BusinessProfile = EntityRecord<'business_profiles'>;

export const profileSelectors = createEntitySelectors('business_profiles');

export function selectBusinessProfile(
  state: RootState,
): BusinessProfile | undefined {
  return profileSelectors.selectAll(state)[0];
}

/** Before the set-up, every device derives the same id, so that their edits reach one profile. */
export function selectBusinessProfileId(state: RootState): string {
  return (
    selectBusinessProfile(state)?.id ??
    deriveId(state.session.userId!, 'business_profile')
  );
}

export const selectClients = createSelector([selectSortedContacts], contacts =>
  contacts.filter(contact => contact.is_client),
);

export const {
  createRecord: createBusinessProfile,
  updateRecord: updateBusinessProfile,
  deleteRecord: deleteBusinessProfile,
} = createEntityWrites({
  selectors: profileSelectors,
  path: '/business-profiles',
  buildRecord: body => body,
  getLabel: profile => profile.name,
});
