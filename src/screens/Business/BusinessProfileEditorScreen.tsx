import { useState } from 'react';
import {
  Card,
  ChipButton,
  ChipRow,
  EditorScreen,
  FormTextField,
  showToast,
} from '@/components';
import { useEditedRecord } from '@/hooks/editors/useEditedRecord';
import { useEditorForm } from '@/hooks/editors/useEditorForm';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  createBusinessProfile,
  deleteBusinessProfile,
  profileSelectors,
  selectBusinessProfileId,
  updateBusinessProfile,
} from '@/redux/teams/business';
import { businessProfileSchema } from '@/forms/accountSchemas';

const SUGGESTED_CATEGORIES = [
  'Hair and beauty',
  'Health',
  'Fitness',
  'Tutoring',
  'Photography',
  'Consulting',
  'Home services',
  'Pet care',
];

export function BusinessProfileEditorScreen() {
  const dispatch = useAppDispatch();
  const [initialProfileId] = useState(useAppSelector(selectBusinessProfileId));
  const {
    record: profile,
    recordId,
    recordStatus,
  } = useEditedRecord(profileSelectors, initialProfileId);
  const { form, values, setField, pickChanges } = useEditorForm(
    { name: profile?.name ?? '', category: profile?.category ?? '' },
    businessProfileSchema,
  );

  return (
    <EditorScreen
      title="Your business"
      saveLabel="Save business"
      form={form}
      recordStatus={recordStatus}
      onSave={fields =>
        dispatch(
          profile
            ? updateBusinessProfile(
                profile.id,
                pickChanges(edits => edits),
              )
            : createBusinessProfile({ ...fields, id: recordId }),
        )
      }
      onDelete={
        profile &&
        (() =>
          showToast(
            'Business deleted. Clients stay in your contacts.',
            dispatch(deleteBusinessProfile(profile)),
          ))
      }
    >
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label="Business name"
          hint="Messages that go only to clients come from this name."
          autoCapitalize="words"
          autoFocus={!profile}
        />
      </Card>
      <Card>
        <FormTextField
          control={form.control}
          name="category"
          label="Category"
        />
        <ChipRow>
          {SUGGESTED_CATEGORIES.map(category => (
            <ChipButton
              key={category}
              label={category}
              isSelected={category === values.category}
              onPress={() => setField('category', category)}
            />
          ))}
        </ChipRow>
      </Card>
    </EditorScreen>
  );
}
