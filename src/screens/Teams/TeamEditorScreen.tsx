import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { array, object } from 'yup';
import {
  Avatar,
  Card,
  EditorScreen,
  FieldError,
  FormTextField,
  IconButton,
  IconTile,
  ListRow,
  RowCard,
  SectionHeader,
  SegmentedControl,
} from '@/components';
import { ContactPicker } from '@/components/contacts/ContactPicker';
import { toggleItem } from '@/domain/collections';
import { MAX_MEMBER_COUNT, type Team } from '@/domain/teams/teams';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useEditedRecord } from '@/hooks/editors/useEditedRecord';
import { useEditorForm } from '@/hooks/editors/useEditorForm';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectContactsById } from '@/redux/contacts/contacts';
import {
  createTeam,
  selectTeamMembers,
  teamSelectors,
  updateTeam,
} from '@/redux/teams/teams';
import { describeContact } from '@/text/contacts';
import { nameSchema } from '@/forms/fieldSchemas';
import { FULL_TEAM_MESSAGE, TEAM_KIND_LABELS } from '@/text/teams/teams';

type TeamFormValues = Omit<Team, 'id'>;

const teamSchema = object({
  name: nameSchema,
  member_ids: array().max(MAX_MEMBER_COUNT, FULL_TEAM_MESSAGE),
});

export function TeamEditorScreen({
  navigation,
  route,
}: ScreenProps<'TeamEditor'>) {
  const dispatch = useAppDispatch();
  const picker = useDisclosure();
  const {
    record: team,
    recordId: teamId,
    recordStatus,
  } = useEditedRecord(teamSelectors, route.params.teamId);
  const storedMembers = useAppSelector(state =>
    selectTeamMembers(state, teamId),
  );
  const contactsById = useAppSelector(selectContactsById);
  const { form, values, setField, bindField, pickChanges } =
    useEditorForm<TeamFormValues>(
      {
        name: team?.name ?? '',
        kind: team?.kind ?? 'family',
        member_ids: storedMembers.map(member => member.id),
      },
      teamSchema,
    );
  const members = values.member_ids.flatMap(id => contactsById.get(id) ?? []);
  const toggleMember = (contactId: string) =>
    setField('member_ids', toggleItem(values.member_ids, contactId));

  function saveTeam(fields: TeamFormValues): void {
    dispatch(
      team
        ? updateTeam(
            teamId,
            pickChanges((edits: TeamFormValues) => edits, ['member_ids']),
          )
        : createTeam({ ...fields, id: teamId }),
    );
  }

  return (
    <EditorScreen
      title={team ? 'Edit team' : 'New team'}
      saveLabel="Save team"
      form={form}
      recordStatus={recordStatus}
      usageLimit={{ name: 'teams' }}
      onSave={saveTeam}
      closeAfterSave={() => navigation.popTo('TeamDetail', { teamId })}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label="Team name"
          autoCapitalize="words"
          autoFocus={!team}
        />
      </Card>
      <SegmentedControl labels={TEAM_KIND_LABELS} {...bindField('kind')} />
      <SectionHeader title="Members" />
      <FieldError message={form.formState.errors.member_ids?.message} />
      <RowCard>
        <ListRow
          hasChevron
          title="Add members"
          subtitle="By phone number or e-mail address"
          leading={<IconTile icon={UserPlus} />}
          onPress={picker.open}
        />
        {members.map(member => (
          <ListRow
            key={member.id}
            title={member.name}
            subtitle={describeContact(member)}
            leading={<Avatar name={member.name} />}
            trailing={
              <IconButton
                variant="plain"
                icon={X}
                label={`Remove ${member.name}`}
                onPress={() => toggleMember(member.id)}
              />
            }
          />
        ))}
      </RowCard>
      <ContactPicker
        sheet={picker}
        title="Who is in the team?"
        selectedIds={values.member_ids}
        onToggle={toggleMember}
        onAddSeveral={ids =>
          setField('member_ids', [...values.member_ids, ...ids])
        }
      />
    </EditorScreen>
  );
}
