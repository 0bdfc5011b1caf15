import Eye from 'lucide-react-native/icons/eye';
import UsersRound from 'lucide-react-native/icons/users-round';
import {
  Card,
  ChipButton,
  ChipRow,
  FieldError,
  FormTextField,
  Icon,
  IconTile,
  OptionRow,
  showToast,
  Text,
} from '@/components';
import { MAX_MESSAGE_LENGTH } from '@/domain/teams/teams';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { EditorForm } from '@/hooks/editors/useEditorForm';
import { useAppSelector } from '@/hooks/useStore';
import { selectSortedTeams } from '@/redux/teams/teams';
import { toAlertFields, type AlertFormValues } from '@/forms/alertForm';
import { AiDraftButton } from './AiDraftButton';
import { styles } from './MessageCard.styles';
import { PreviewSheet } from './PreviewSheet';
import { TEAM_APPEARANCE } from './teamAppearance';

export function MessageCard({
  editor: { form, values, setField, bindField },
}: {
  editor: EditorForm<AlertFormValues>;
}) {
  const teams = useAppSelector(selectSortedTeams);
  const team = teams.find(({ id }) => id === values.teamId);
  const previewSheet = useDisclosure();
  const messageLength = values.message.trim().length;

  function applyAiDraft(message: string): void {
    setField('message', message);
    setField('isAiDrafted', true);
    if (messageLength > 0) {
      showToast('Message replaced', () => {
        setField('message', values.message);
        setField('isAiDrafted', values.isAiDrafted);
      });
    }
  }

  async function openPreview(): Promise<void> {
    await form.handleSubmit(previewSheet.open)();
  }

  return (
    <Card style={styles.card}>
      <OptionRow
        title="Team"
        leading={<Icon icon={UsersRound} />}
        valueText={team?.name ?? 'Choose'}
        options={teams.map(({ id, name, kind }) => ({
          value: id,
          title: name,
          leading: <IconTile {...TEAM_APPEARANCE[kind]} />,
        }))}
        {...bindField('teamId')}
      />
      <FieldError message={form.formState.errors.teamId?.message} />
      <FormTextField
        multiline
        hidesLabel
        control={form.control}
        name="message"
        label="Message"
        variant="body"
        placeholder="What should everyone know?"
        style={styles.message}
      />
      <Text
        isTabular
        variant="caption"
        align="right"
        color={messageLength > MAX_MESSAGE_LENGTH ? 'danger' : 'muted'}
      >
        {`${messageLength} / ${MAX_MESSAGE_LENGTH}`}
      </Text>
      <ChipRow>
        {team && (
          <AiDraftButton
            key={team.id}
            teamName={team.name}
            initialPrompt={values.isAiDrafted ? '' : values.message}
            onChoose={applyAiDraft}
          />
        )}
        <ChipButton icon={Eye} label="Preview" onPress={openPreview} />
      </ChipRow>
      {previewSheet.isOpen && (
        <PreviewSheet
          fields={toAlertFields(values)}
          onClose={previewSheet.close}
        />
      )}
    </Card>
  );
}
