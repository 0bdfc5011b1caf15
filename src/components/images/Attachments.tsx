import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ImageOrigin } from '@/platform/images';
import { createStyles, RADII, useTheme } from '@/theme';
import { ActionSheet } from '../overlays/ActionSheet';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { UsageWarning } from '../UsageWarning';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';
import { usePhotoPicker } from './usePhotoPicker';

interface AttachmentsProps {
  imageIds: string[];
  maxCount: number;
  addLabel?: string;
  /** Without it there is no tile for adding, as for a screen that calls `usePhotoPicker` itself. */
  onAdd?(imageIds: string[]): void;
  onRemove?(imageId: string): void;
}

/** The thumbnails of a record's images, which open a full-screen viewer, and a tile that adds more. */
export function Attachments({
  imageIds,
  maxCount,
  addLabel = 'Add photo',
  onAdd,
  onRemove,
}: AttachmentsProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const originMenu = useDisclosure();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const { pickPhotos, isPicking, denialBanner } = usePhotoPicker();

  async function addPhotos(origin: ImageOrigin): Promise<void> {
    const addedIds = await pickPhotos(origin, maxCount - imageIds.length);
    if (addedIds.length > 0) {
      onAdd?.(addedIds);
    }
  }

  return (
    <Column>
      <Row wraps>
        {imageIds.map((imageId, index) => (
          <Touchable
            key={imageId}
            label={`Open photo ${index + 1}`}
            style={styles.tile}
            onPress={() => setViewerIndex(index)}
          >
            <Photo imageId={imageId} fit="cover" />
          </Touchable>
        ))}
        {onAdd && imageIds.length < maxCount && (
          <Touchable
            label={addLabel}
            disabled={isPicking}
            style={[styles.tile, styles.addTile]}
            onPress={originMenu.open}
          >
            {isPicking ? (
              <ActivityIndicator
                aria-label="Working"
                color={tones.accent.strong}
              />
            ) : (
              <Icon icon={ImagePlus} size={24} color="accent" />
            )}
            <Text variant="chip" color="accent" align="center">
              {addLabel}
            </Text>
          </Touchable>
        )}
      </Row>
      {denialBanner}
      <UsageWarning name="photos" />
      {originMenu.isOpen && (
        <ActionSheet
          title={addLabel}
          onClose={originMenu.close}
          actions={[
            {
              title: 'Take a photo',
              icon: Camera,
              tone: 'accent',
              run: () => addPhotos('camera'),
            },
            {
              title: 'Choose from photos',
              icon: Images,
              tone: 'blue',
              run: () => addPhotos('library'),
            },
          ]}
        />
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          imageIds={imageIds}
          initialIndex={viewerIndex}
          onRemove={onRemove}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    width: 96,
    height: 96,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.button,
    backgroundColor: colors.inset,
  },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 6,
  },
}));
