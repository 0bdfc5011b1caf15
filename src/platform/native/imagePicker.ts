import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import type { ImagePicker, PickResult } from '../images';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

async function takePhoto(): Promise<ImagePickerResponse> {
  switch (await request(CAMERA_PERMISSION)) {
    case RESULTS.GRANTED:
      return launchCamera({ mediaType: 'photo' });
    case RESULTS.UNAVAILABLE:
      return { errorCode: 'camera_unavailable' };
    default:
      return { errorCode: 'permission' };
  }
}

function toPickResult({
  assets = [],
  errorCode,
}: ImagePickerResponse): PickResult {
  return {
    uris: assets.flatMap(asset => asset.uri ?? []),
    failure:
      errorCode &&
      (errorCode === 'permission' ? 'permission_denied' : 'unavailable'),
  };
}

export const imagePicker: ImagePicker = {
  // The system's photo picker runs in its own process and needs no permission.
  pickImages: async (origin, maxCount) =>
    toPickResult(
      origin === 'camera'
        ? await takePhoto()
        : await launchImageLibrary({
            mediaType: 'photo',
            selectionLimit: maxCount,
          }),
    ),
  openPermissionSettings: () => openSettings('application'),
};
