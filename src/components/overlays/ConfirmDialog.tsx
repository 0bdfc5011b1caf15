import { ScrollView, View } from 'react-native';
import { createStyles, GUTTER, RADII } from '@/theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Modal } from './Modal';
import { Text } from '../Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before an action that cannot be undone. It is open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const styles = useStyles();
  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <Card style={styles.dialog}>
          <Text role="heading" variant="section">
            {title}
          </Text>
          <ScrollView>
            <Text color="muted">{message}</Text>
          </ScrollView>
          <Button
            isCompact
            variant="danger"
            label={confirmLabel}
            onPress={onConfirm}
          />
          <Button
            isCompact
            variant="secondary"
            label={cancelLabel}
            onPress={onCancel}
          />
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GUTTER,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '90%',
    padding: 24,
    borderRadius: RADII.hero,
  },
}));
