import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import type { ImageViewProps } from '@/platform/images';
import { getImageKey } from '@/redux/images/images';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Text } from '../Text';

type ImageSource = Pick<ImageViewProps, 'uri' | 'authorization'>;

/** Fills its parent with the device's copy of an image, or else with the server's. */
export function Photo({
  imageId,
  fit,
}: Pick<ImageViewProps, 'fit'> & { imageId: string }) {
  const { api, platform } = useServices();
  const imageKey = getImageKey(useUser().id, imageId);
  const isOnline = useAppSelector(state => state.connection.isOnline);
  const [source, setSource] = useState<ImageSource | 'failed'>();

  // It depends on `isOnline` so that a failed download is retried after a reconnection.
  useEffect(() => {
    platform.imageStore.findImage(imageKey).then(image =>
      setSource(
        image
          ? { uri: image.uri }
          : {
              uri: `${api.baseUrl}/images/${imageId}`,
              authorization: `Bearer ${api.token}`,
            },
      ),
    );
  }, [api, platform, imageId, imageKey, isOnline]);

  if (source === 'failed') {
    return (
      <Column flex={1} gap={4} align="center" justify="center">
        <Icon icon={ImageOff} color="muted" />
        <Text variant="chip" color="muted" align="center">
          {isOnline ? 'Can’t load' : 'Offline'}
        </Text>
      </Column>
    );
  }
  return (
    source && (
      <platform.ImageView
        {...source}
        fit={fit}
        onError={() => setSource('failed')}
      />
    )
  );
}
