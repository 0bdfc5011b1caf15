import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactNode } from 'react';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import type { ImageOrigin } from '@/platform/images';
import { addImage } from '@/redux/images/images';
import { Banner } from '../Banner';
import { showToast } from '../overlays/Toast';

const DENIAL_TEXTS = {
  camera: {
    title: 'Belfry can’t use the camera',
    message: 'It needs your permission to take a photo. Allow it in Settings.',
  },
  library: {
    title: 'Belfry can’t see your photos',
    message: 'It needs your permission to attach one. Allow it in Settings.',
  },
};

const UNAVAILABLE_MESSAGES = {
  camera: 'The camera isn’t available right now.',
  library: 'Your photos couldn’t be opened.',
};

export interface PhotoPicker {
  /** Resolves with the ids of the added images, whose uploads are queued. */
  pickPhotos(origin: ImageOrigin, maxCount: number): Promise<string[]>;
  isPicking: boolean;
  /** Explains a denied permission. Render it near the button that opens the picker. */
  denialBanner: ReactNode;
}

export function usePhotoPicker(): PhotoPicker {
  const { imagePicker } = useServices().platform;
  const dispatch = useAppDispatch();
  const user = useUser();
  const [deniedOrigin, setDeniedOrigin] = useState<ImageOrigin>();
  const [isPicking, setIsPicking] = useState(false);

  async function pickPhotos(
    origin: ImageOrigin,
    maxCount: number,
  ): Promise<string[]> {
    setIsPicking(true);
    const imageIds: string[] = [];
    try {
      const { uris, failure } = await imagePicker.pickImages(origin, maxCount);
      setDeniedOrigin(failure === 'permission_denied' ? origin : undefined);
      if (failure === 'unavailable') {
        showToast(UNAVAILABLE_MESSAGES[origin]);
      }
      // The pickers of older Android versions ignore the limit.
      for (const uri of uris.slice(0, maxCount)) {
        imageIds.push(await dispatch(addImage(user.id, uri)));
      }
    } catch {
      showToast('That photo couldn’t be added. Try another one.');
    }
    setIsPicking(false);
    return imageIds;
  }

  const denialBanner = deniedOrigin && (
    <Banner
      {...DENIAL_TEXTS[deniedOrigin]}
      icon={CameraOff}
      onPress={() => {
        setDeniedOrigin(undefined);
        imagePicker.openPermissionSettings();
      }}
    />
  );
  return { pickPhotos, isPicking, denialBanner };
}
