import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import { ChipButton, ChipRow } from '@/components';
import { createId } from '@/domain/ids';
import { findListByTag } from '@/domain/tasks/quickAdd/listPhrases';
import type { TaskList } from '@/domain/tasks/task';
import { nameSchema } from '@/forms/fieldSchemas';
import { useAppDispatch } from '@/hooks/useStore';
import { createTaskList, suggestListColor } from '@/redux/tasks/taskLists';
import { filterByQuery } from '@/text/search';

const MAX_SUGGESTION_COUNT = 4;
const TRAILING_TAG_PATTERN = /(?<!\S)#(\S*)$/;

interface ListSuggestionsProps {
  text: string;
  lists: TaskList[];
  onChangeText(text: string): void;
}

/** Completes a "#name" that is being typed, or offers to create that list. */
export function ListSuggestions({
  text,
  lists,
  onChangeText,
}: ListSuggestionsProps) {
  const dispatch = useAppDispatch();
  const match = TRAILING_TAG_PATTERN.exec(text);
  const typedName = match?.[1] ?? '';
  if (!match || findListByTag(lists, typedName)) {
    return null;
  }
  const completeTag = (name: string) =>
    onChangeText(`${text.slice(0, match.index)}#${name} `);

  function addList(): void {
    dispatch(
      createTaskList({
        id: createId(),
        name: typedName,
        color: suggestListColor(lists),
      }),
    );
    completeTag(typedName);
  }

  return (
    <ChipRow>
      {filterByQuery(lists, typedName, list => list.name)
        .slice(0, MAX_SUGGESTION_COUNT)
        .map(({ id, name, color }) => (
          <ChipButton
            key={id}
            icon={Hash}
            tone={color}
            label={name}
            accessibilityLabel={`Add to ${name}`}
            onPress={() => completeTag(name)}
          />
        ))}
      {nameSchema.isValidSync(typedName) && (
        <ChipButton
          icon={Plus}
          label={`New list “${typedName}”`}
          onPress={addList}
        />
      )}
    </ChipRow>
  );
}
