import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { createStyles, GAP, GUTTER } from '@/theme';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Modal } from '../overlays/Modal';
import { Text } from '../Text';
import { Photo } from './Photo';

interface PhotoViewerProps {
  imageIds: string[];
  initialIndex: number;
  onRemove?(imageId: string): void;
  onClose(): void;
}

/** A full-screen gallery with pinch and double-tap zoom. It is open while it is mounted. */
export function PhotoViewer({
  imageIds,
  initialIndex,
  onRemove,
  onClose,
}: PhotoViewerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [size, setSize] = useState<{ width: number; height: number }>();
  const imageId = imageIds[index];
  const title =
    imageIds.length > 1 ? `Photo ${index + 1} of ${imageIds.length}` : 'Photo';

  return (
    <Modal navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView
        style={[
          styles.screen,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <Row style={styles.bar}>
          <IconButton icon={X} label="Close photo" onPress={onClose} />
          <Text role="heading" variant="section" style={styles.flexible}>
            {title}
          </Text>
          {onRemove && imageId && (
            <IconButton
              icon={Trash}
              label="Remove photo"
              onPress={() => {
                onClose();
                onRemove(imageId);
              }}
            />
          )}
        </Row>
        <View
          style={styles.flexible}
          onLayout={({ nativeEvent: { layout } }) =>
            setSize({ width: layout.width, height: layout.height })
          }
        >
          {size && (
            <Gallery
              ref={galleryRef}
              data={imageIds}
              initialIndex={index}
              keyExtractor={id => id}
              renderItem={id => (
                <View style={size}>
                  <Photo imageId={id} fit="contain" />
                </View>
              )}
              onIndexChange={setIndex}
            />
          )}
        </View>
        {imageIds.length > 1 && (
          <Row justify="center" style={styles.bar}>
            <IconButton
              icon={ChevronLeft}
              label="Previous photo"
              disabled={index === 0}
              onPress={() => galleryRef.current?.setIndex(index - 1)}
            />
            <IconButton
              icon={ChevronRight}
              label="Next photo"
              disabled={index >= imageIds.length - 1}
              onPress={() => galleryRef.current?.setIndex(index + 1)}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.inset },
  bar: { paddingHorizontal: GUTTER, paddingVertical: GAP },
  flexible: { flex: 1 },
}));
