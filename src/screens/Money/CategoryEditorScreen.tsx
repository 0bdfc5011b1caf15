import { Card, EditorScreen, FormTextField, showToast } from '@/components';
import { AmountField } from '@/components/money/AmountField';
import { SpaceBoundary } from '@/components/money/SpaceBoundary';
import type { Category, Space } from '@/domain/money/types';
import { createCategorySchema } from '@/forms/money/categorySchema';
import {
  useEditedRecord,
  type RecordStatus,
} from '@/hooks/editors/useEditedRecord';
import { useEditorForm } from '@/hooks/editors/useEditorForm';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import {
  categorySelectors,
  createCategory,
  deleteCategory,
  selectSpaceCategories,
  updateCategory,
} from '@/redux/money/categories';
import { formatAmountInput, parseAmountInput } from '@/text/money/amountInput';
import { CategoryIconPicker } from './components/CategoryIconPicker';

export function CategoryEditorScreen({ route }: ScreenProps<'CategoryEditor'>) {
  const {
    record: category,
    initialRecord,
    recordId,
    recordStatus,
  } = useEditedRecord(categorySelectors, route.params.categoryId);
  return (
    <SpaceBoundary spaceId={initialRecord?.space_id ?? route.params.spaceId}>
      {space => (
        <CategoryEditor
          categoryId={recordId}
          category={category}
          recordStatus={recordStatus}
          proposedValues={route.params.proposedValues}
          space={space}
        />
      )}
    </SpaceBoundary>
  );
}

interface CategoryEditorProps {
  categoryId: string;
  category: Category | undefined;
  recordStatus: RecordStatus;
  proposedValues: { budget: string } | undefined;
  space: Space;
}

function CategoryEditor({
  categoryId,
  category,
  recordStatus,
  proposedValues,
  space,
}: CategoryEditorProps) {
  const dispatch = useAppDispatch();
  const categories = useAppSelector(state =>
    selectSpaceCategories(state, space.id),
  );
  const defaultValues = {
    name: category?.name ?? '',
    icon: category?.icon ?? 'other',
    budget: category?.monthly_budget
      ? formatAmountInput(category.monthly_budget, space.currency)
      : '',
  };
  const { form, bindField, pickChanges } = useEditorForm(
    defaultValues,
    createCategorySchema(
      space.currency,
      categories.filter(({ id }) => id !== categoryId),
    ),
    proposedValues,
  );

  function toCategoryFields({ budget, ...values }: typeof defaultValues) {
    return {
      ...values,
      monthly_budget: parseAmountInput(budget, space.currency),
    };
  }

  function saveCategory(values: typeof defaultValues): void {
    dispatch(
      category
        ? updateCategory(categoryId, pickChanges(toCategoryFields))
        : createCategory({
            id: categoryId,
            space_id: space.id,
            budget_currency: space.currency,
            ...toCategoryFields(values),
          }),
    );
  }

  return (
    <EditorScreen
      title={category ? 'Edit category' : 'New category'}
      saveLabel="Save category"
      form={form}
      recordStatus={recordStatus}
      usageLimit={{ name: 'categories', spaceId: space.id }}
      onSave={saveCategory}
      onDelete={
        category &&
        (() =>
          showToast(
            'Category deleted. Its expenses stay.',
            dispatch(deleteCategory(category)),
          ))
      }
    >
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          autoFocus={!category}
        />
        <AmountField
          label="Monthly budget"
          placeholder="No budget"
          hint="Belfry warns you at 80% and at 100%."
          currency={space.currency}
          error={form.formState.errors.budget?.message}
          {...bindField('budget')}
        />
      </Card>
      <CategoryIconPicker {...bindField('icon')} />
    </EditorScreen>
  );
}
