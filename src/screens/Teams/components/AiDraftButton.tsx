import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
  Banner,
  Button,
  Chip,
  ChipButton,
  Row,
  Sheet,
  Text,
  TextField,
  Touchable,
  type ChipProps,
} from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import type { Schemas } from '@/services/api/types';
import { useStyles } from './AiDraftButton.styles';

type Drafts = Schemas['AlertDrafts'];

const MAX_PROMPT_LENGTH = 400;
const TONE_CHIPS: [keyof Drafts, ChipProps][] = [
  ['friendly', { label: 'Friendly', tone: 'green' }],
  ['formal', { label: 'Formal', tone: 'blue' }],
  ['urgent', { label: 'Urgent', tone: 'danger' }],
];

interface AiDraftButtonProps {
  teamName: string;
  initialPrompt: string;
  onChoose(message: string): void;
}

/** Opens a sheet that turns a prompt into a message in three tones. The prompt is kept when the sheet closes. */
export function AiDraftButton({
  teamName,
  initialPrompt,
  onChoose,
}: AiDraftButtonProps) {
  const styles = useStyles();
  const { api } = useServices();
  const isOnline = useAppSelector(state => state.connection.isOnline);
  const sheet = useDisclosure();
  const [editedPrompt, setEditedPrompt] = useState<string>();
  const [drafts, setDrafts] = useState<Drafts>();
  const prompt = editedPrompt ?? initialPrompt;
  const isTooLong = prompt.trim().length > MAX_PROMPT_LENGTH;
  const request = useRequest(async () => {
    Keyboard.dismiss();
    setDrafts(undefined);
    const body = { prompt, team_name: teamName };
    setDrafts(await api.call('post', '/ai/alert-drafts', { body }));
  });

  const promptError =
    request.errorMessage === getErrorCodeMessage('empty_prompt')
      ? request.errorMessage
      : undefined;

  function chooseDraft(message: string): void {
    setEditedPrompt(prompt);
    sheet.close();
    onChoose(message);
  }

  return (
    <>
      <ChipButton
        tone="accent"
        icon={Sparkles}
        label="Draft with AI"
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet
          title="Draft with AI"
          message="Jot down the facts, then pick a tone."
          onClose={sheet.close}
        >
          <TextField
            multiline
            label="What to say"
            variant="body"
            placeholder="training moved to thursday 7pm, bring water"
            value={prompt}
            onChangeText={setEditedPrompt}
            error={
              isTooLong
                ? `Keep it to ${MAX_PROMPT_LENGTH} characters.`
                : promptError
            }
          />
          {!isOnline && (
            <Banner
              tone="neutral"
              icon={CloudOff}
              title="Drafting needs a connection"
              message="You can still write the message yourself."
            />
          )}
          {isOnline && request.errorMessage && !promptError && (
            <Banner
              title="Drafting isn’t available right now"
              message="Try again, or write the message yourself."
            />
          )}
          <Button
            isCompact
            icon={Sparkles}
            variant={drafts ? 'secondary' : 'primary'}
            label={drafts ? 'Write it again' : 'Write it'}
            disabled={!isOnline || !prompt.trim() || isTooLong}
            isLoading={request.isRunning}
            onPress={() => request.run()}
          />
          {drafts &&
            TONE_CHIPS.map(([tone, chip]) => (
              <Touchable
                key={tone}
                label={`${chip.label}, ${drafts[tone]}`}
                onPress={() => chooseDraft(drafts[tone])}
                style={styles.draft}
              >
                <Row justify="space-between">
                  <Chip {...chip} />
                  <Text variant="button" color="accent">
                    Use this
                  </Text>
                </Row>
                <Text>{drafts[tone]}</Text>
              </Touchable>
            ))}
        </Sheet>
      )}
    </>
  );
}
