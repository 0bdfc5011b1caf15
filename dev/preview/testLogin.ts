import axios from 'axios';
import type { PlatformServices } from '@/platform';
import type { Schemas } from '@/services/api/types';

export async function signInToSampleAccount(
  platform: PlatformServices,
): Promise<void> {
  const { data } = await axios.post<Schemas['SignInResponse']>(
    `${platform.apiUrl}/dev/accounts?seed=true`,
    { time_zone: platform.device.getTimeZone() },
  );
  await platform.credentialStore.writeCredentials({
    userId: data.user.id,
    token: data.token,
  });
  await platform.notificationPermissions.requestPermission();
  location.assign('/');
}
