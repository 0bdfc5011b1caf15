import Tag from 'lucide-react-native/icons/tag';
import type { Category } from '@/domain/money/types';
import { useAppSelector } from '@/hooks/useStore';
import { selectSpaceCategories } from '@/redux/money/categories';
import { NO_CATEGORY_NAME } from '@/text/money/expenses';
import { Icon } from '../Icon';
import { OptionRow } from '../overlays/OptionSheet';
import { CategoryTile } from './CategoryTile';

interface CategoryRowProps {
  spaceId: string;
  subtitle?: string;
  value: string | null;
  onChange(categoryId: string | null): void;
}

export function listCategoryOptions(categories: Category[]) {
  return [...categories, undefined].map(category => ({
    value: category?.id ?? null,
    title: category?.name ?? NO_CATEGORY_NAME,
    leading: <CategoryTile icon={category?.icon} size={32} />,
  }));
}

export function CategoryRow({ spaceId, ...row }: CategoryRowProps) {
  const categories = useAppSelector(state =>
    selectSpaceCategories(state, spaceId),
  );
  return (
    <OptionRow
      title="Category"
      leading={<Icon icon={Tag} />}
      options={listCategoryOptions(categories)}
      valueText={
        categories.find(({ id }) => id === row.value)?.name ?? 'Choose'
      }
      {...row}
    />
  );
}
