import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import {
  Button,
  CurrencyRow,
  Divider,
  FormTextField,
  TimeZoneRow,
} from '@/components';
import { formatAddress } from '@/domain/addresses';
import { useEditorForm } from '@/hooks/editors/useEditorForm';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { updateAccount } from '@/redux/account/account';
import { signOut } from '@/redux/account/session';
import { profileSchema } from '@/forms/accountSchemas';
import { AuthLayout } from './components/AuthLayout';

export function ProfileSetupScreen() {
  const { device } = useServices().platform;
  const dispatch = useAppDispatch();
  const user = useUser();
  const { form, bindField } = useEditorForm(
    {
      name: '',
      base_currency: device.currency,
      time_zone: device.getTimeZone(),
    },
    profileSchema,
  );
  const saveProfile = form.handleSubmit(profile =>
    dispatch(updateAccount(user, profile)),
  );

  return (
    <AuthLayout
      icon={UserRound}
      title="Welcome to Belfry"
      message={`This is a new account for ${formatAddress(user.phone ?? user.email ?? '')}. Three quick things, and you’re in.`}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Your name"
        hint="The people you remind will see it."
        autoCapitalize="words"
        autoComplete="given-name"
        onSubmitEditing={() => saveProfile()}
      />
      <View>
        <CurrencyRow {...bindField('base_currency')} />
        <Divider />
        <TimeZoneRow {...bindField('time_zone')} />
      </View>
      <Button label="Continue" onPress={() => saveProfile()} />
      <Button
        variant="text"
        label="Use another e-mail or number"
        onPress={() => dispatch(signOut())}
      />
    </AuthLayout>
  );
}
