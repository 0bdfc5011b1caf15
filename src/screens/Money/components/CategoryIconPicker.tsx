import { Card, Row, Text } from '@/components';
import { IconOption } from '@/components/fields/IconOption';
import {
  CATEGORY_APPEARANCES,
  CategoryTile,
} from '@/components/money/CategoryTile';
import type { CategoryIcon } from '@/domain/money/types';

const ICONS = Object.keys(CATEGORY_APPEARANCES) as CategoryIcon[];

export function CategoryIconPicker({
  value,
  onChange,
}: {
  value: CategoryIcon;
  onChange(icon: CategoryIcon): void;
}) {
  return (
    <Card>
      <Text variant="label" color="muted">
        Icon
      </Text>
      <Row wraps gap={4} justify="center" role="radiogroup" aria-label="Icon">
        {ICONS.map(icon => (
          <IconOption
            key={icon}
            label={CATEGORY_APPEARANCES[icon].label}
            isSelected={icon === value}
            onPress={() => onChange(icon)}
          >
            <CategoryTile icon={icon} size={41} />
          </IconOption>
        ))}
      </Row>
    </Card>
  );
}
