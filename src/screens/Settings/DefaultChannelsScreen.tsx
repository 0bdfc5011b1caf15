import { Card, EditorScreen, FieldError, Text } from '@/components';
import { ChannelListEditor } from '@/components/reminders/ChannelListEditor';
import { useChannelVerification } from '@/hooks/reminders/useChannelVerification';
import { useEditorForm } from '@/hooks/editors/useEditorForm';
import { useAppDispatch } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { channelsSchema } from '@/forms/accountSchemas';
import { updateAccount } from '@/redux/account/account';
import { ChannelTestCard } from './components/ChannelTestCard';

export function DefaultChannelsScreen() {
  const dispatch = useAppDispatch();
  const requireAddresses = useChannelVerification();
  const user = useUser();
  const { form, values, bindField, pickChanges } = useEditorForm(
    { channels: user.default_channels },
    channelsSchema,
  );

  function saveChannels({ channels }: typeof values): boolean {
    if (!requireAddresses(channels)) {
      return false;
    }
    dispatch(
      updateAccount(
        user,
        pickChanges(edits => ({ default_channels: edits.channels })),
      ),
    );
    return true;
  }

  return (
    <EditorScreen
      title="Default channels"
      saveLabel="Save channels"
      form={form}
      onSave={saveChannels}
    >
      <Card>
        <Text variant="label" color="muted">
          New reminders start with
        </Text>
        <ChannelListEditor
          {...bindField('channels')}
          allowsPush
          describeStep={(_channel, stepIndex) =>
            stepIndex === 0 ? 'First' : 'If there is no answer'
          }
        />
        <FieldError message={form.formState.errors.channels?.message} />
      </Card>
      {values.channels.length > 0 && (
        <ChannelTestCard
          channels={values.channels}
          requireAddresses={requireAddresses}
        />
      )}
    </EditorScreen>
  );
}
