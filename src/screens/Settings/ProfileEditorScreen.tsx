import {
  Avatar,
  Card,
  Column,
  EditorScreen,
  FormTextField,
} from '@/components';
import { useEditorForm } from '@/hooks/editors/useEditorForm';
import { useAppDispatch } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { updateAccount } from '@/redux/account/account';
import { profileSchema } from '@/forms/accountSchemas';

export function ProfileEditorScreen() {
  const dispatch = useAppDispatch();
  const user = useUser();
  const { form, values, pickChanges } = useEditorForm(
    { name: user.name ?? '' },
    profileSchema,
  );
  return (
    <EditorScreen
      title="Your profile"
      saveLabel="Save profile"
      form={form}
      onSave={() => {
        dispatch(
          updateAccount(
            user,
            pickChanges(profile => profile),
          ),
        );
      }}
    >
      <Card>
        <Column align="center">
          <Avatar name={values.name.trim()} size={72} />
        </Column>
        <FormTextField
          control={form.control}
          name="name"
          label="Your name"
          hint="It appears in the reminders you send, and in shared spaces and notes."
          autoCapitalize="words"
          autoComplete="given-name"
        />
      </Card>
    </EditorScreen>
  );
}
