import { Card, Row, Text, Touchable } from '../../../components';
import {
  CATEGORY_APPEARANCES,
  CategoryTile,
} from '../../../components/money/CategoryTile';
import type { CategoryIcon } from '../../../domain/money/types';
import { createStyles } from '../../../theme';

const ICONS = Object.keys(CATEGORY_APPEARANCES) as CategoryIcon[];

export function CategoryIconPicker({
  value,
  onChange,
}: {
  value: CategoryIcon;
  onChange(icon: CategoryIcon): void;
}) {
  const styles = useStyles();
  return (
    <Card>
      <Text variant="label" color="muted">
        Icon
      </Text>
      <Row wraps gap={4} role="radiogroup" aria-label="Icon">
        {ICONS.map(icon => (
          <Touchable
            key={icon}
            role="radio"
            label={CATEGORY_APPEARANCES[icon].label}
            aria-checked={icon === value}
            style={[styles.option, icon === value && styles.selected]}
            onPress={() => onChange(icon)}
          >
            <CategoryTile icon={icon} size={41} />
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  option: {
    padding: 2,
    borderWidth: 2,
    borderRadius: 17,
    borderColor: colors.surface,
  },
  selected: { borderColor: tones.accent.strong },
}));
