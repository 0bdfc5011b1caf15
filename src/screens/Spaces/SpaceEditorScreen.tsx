import {
  Card,
  CurrencyRow,
  EditorScreen,
  FormTextField,
  RowCard,
  Text,
} from '@/components';
import { createId } from '@/domain/ids';
import { spaceSchema, splitNames } from '@/forms/money/spaceForm';
import { useEditedRecord } from '@/hooks/editors/useEditedRecord';
import { useEditorForm } from '@/hooks/editors/useEditorForm';
import { useAppDispatch } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import type { ScreenProps } from '@/navigation/routes';
import {
  createMember,
  createSpace,
  spaceSelectors,
  updateSpace,
} from '@/redux/money/spaces';

export function SpaceEditorScreen({
  navigation,
  route,
}: ScreenProps<'SpaceEditor'>) {
  const dispatch = useAppDispatch();
  const user = useUser();
  const {
    record: space,
    recordId: spaceId,
    recordStatus,
  } = useEditedRecord(spaceSelectors, route.params.spaceId);
  const defaultValues = {
    name: space?.name ?? '',
    memberNames: '',
    currency: user.base_currency,
  };
  const { form, initialValues, bindField } = useEditorForm(
    defaultValues,
    spaceSchema,
  );

  function saveSpace({
    name,
    memberNames,
    currency,
  }: typeof defaultValues): void {
    if (space) {
      if (name !== initialValues.name) {
        dispatch(updateSpace(space, { name }));
      }
      return;
    }
    dispatch(
      createSpace(user, { id: spaceId, name, currency, member_id: createId() }),
    );
    for (const memberName of splitNames(memberNames)) {
      dispatch(
        createMember({ id: createId(), space_id: spaceId, name: memberName }),
      );
    }
    // The editor closes when this function returns, and the new space must open after that.
    setTimeout(() => navigation.navigate('SpaceDetail', { spaceId }), 0);
  }

  return (
    <EditorScreen
      title={space ? 'Rename space' : 'New space'}
      saveLabel={space ? 'Save name' : 'Create space'}
      form={form}
      recordStatus={recordStatus}
      usageLimit={{ name: 'spaces' }}
      onSave={saveSpace}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          placeholder="Our flat, Lisbon trip…"
          autoFocus
        />
        {!space && (
          <FormTextField
            control={form.control}
            name="memberNames"
            label="Who else is in it?"
            placeholder="Names, with commas"
            hint="They don’t need Belfry. You can invite them afterwards."
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
      </Card>
      {!space && (
        <>
          <RowCard>
            <CurrencyRow {...bindField('currency')} />
          </RowCard>
          <Text variant="caption" color="muted">
            Balances are kept in this currency, and it can’t be changed later.
            Each expense can still be in any currency.
          </Text>
        </>
      )}
    </EditorScreen>
  );
}
