import Check from 'lucide-react-native/icons/check';
import { Icon, Row, Sheet, Touchable } from '@/components';
import type { Note } from '@/domain/notes/content';
import { useAppDispatch } from '@/hooks/useStore';
import { updateNote } from '@/redux/notes/notes';
import { capitalizeText } from '@/text/phrases';
import { createStyles, RADII, TOUCH_TARGET, useTheme } from '@/theme';

const COLOR_CHOICES: Note['color'][] = [
  null,
  'yellow',
  'green',
  'blue',
  'purple',
  'pink',
];

export function ColorSheet({ note, onClose }: { note: Note; onClose(): void }) {
  const styles = useStyles();
  const { noteColors } = useTheme();
  const dispatch = useAppDispatch();
  return (
    <Sheet title="Colour" onClose={onClose}>
      <Row
        role="radiogroup"
        aria-label="Colour"
        gap={0}
        justify="space-between"
      >
        {COLOR_CHOICES.map(color => (
          <Touchable
            key={color ?? 'none'}
            role="radio"
            label={color ? capitalizeText(color) : 'No colour'}
            aria-checked={color === note.color}
            style={[
              styles.swatch,
              color && { backgroundColor: noteColors[color] },
            ]}
            onPress={() => {
              dispatch(updateNote(note, { color }));
              onClose();
            }}
          >
            {color === note.color && <Icon icon={Check} />}
          </Touchable>
        ))}
      </Row>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: colors.switchTrack,
  },
}));
