import { object } from 'yup';
import {
  Card,
  ChipButton,
  ChipRow,
  EditorScreen,
  FormTextField,
  showToast,
} from '@/components';
import { createId } from '@/domain/ids';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  createBusinessProfile,
  deleteBusinessProfile,
  selectBusinessProfile,
  updateBusinessProfile,
} from '@/redux/teams/business';
import { createTextSchema, nameSchema } from '@/forms/fieldSchemas';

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

const profileSchema = object({
  name: nameSchema,
  category: createTextSchema(60).required('Choose or type a category.'),
});

export function BusinessProfileEditorScreen() {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectBusinessProfile);
  const { form, values, setField } = useEditorForm(
    { name: profile?.name ?? '', category: profile?.category ?? '' },
    profileSchema,
  );

  return (
    <EditorScreen
      title="Your business"
      saveLabel="Save business"
      form={form}
      onSave={fields =>
        dispatch(
          profile
            ? updateBusinessProfile(profile.id, fields)
            : createBusinessProfile({ ...fields, id: createId() }),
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
          hint="Clients see this name on every message."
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
