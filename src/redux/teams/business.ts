import { createSelector } from '@reduxjs/toolkit';
import type { EntityRecord } from '@/services/api/types';
import { selectSortedContacts } from '@/redux/contacts/contacts';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { createEntityWrites } from '@/redux/sync/entityWrites';
import type { RootState } from '@/app/store';

export type BusinessProfile = EntityRecord<'business_profiles'>;

const profileSelectors = createEntitySelectors('business_profiles');

export function selectBusinessProfile(
  state: RootState,
): BusinessProfile | undefined {
  return profileSelectors.selectAll(state)[0];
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
