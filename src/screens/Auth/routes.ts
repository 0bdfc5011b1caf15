import type { AddressKind } from '@/domain/reminders/escalation';
import type { ScreenTable } from '@/navigation/routes';
import { VerifyAddressScreen } from './VerifyAddressScreen';

export type VerificationRoutes = {
  VerifyAddress: { kind: AddressKind };
};

export const VERIFICATION_SCREENS: ScreenTable<VerificationRoutes> = {
  VerifyAddress: { component: VerifyAddressScreen },
};
