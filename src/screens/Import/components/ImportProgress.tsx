import { ActivityIndicator } from 'react-native';
import {
  CheckMark,
  Column,
  Illustration,
  ListRow,
  PlainHeader,
  ProgressBar,
  RowCard,
  Screen,
  ScrollArea,
  Text,
} from '@/components';
import type {
  ImportPreview,
  ImportStage,
  PreviewRow,
} from '@/redux/imports/imports';
import { useTheme } from '@/theme';
import { describeRowCounts } from '../importTexts';
import { SOURCES } from './sources';

export function ImportProgress({
  kind,
  rows,
  stage,
}: {
  kind: ImportPreview['kind'];
  rows: PreviewRow[];
  stage: ImportStage;
}) {
  const color = useTheme().tones.accent.strong;
  const source = SOURCES[kind];
  const titles: Record<ImportStage, string> = {
    sending: 'Checking for changes',
    adding: `Adding ${describeRowCounts(rows)}`,
    pulling: 'Updating this phone',
  };
  const stages = Object.keys(titles);
  const stageIndex = stages.indexOf(stage);

  return (
    <Screen>
      <PlainHeader title={source.screenTitle} />
      <ScrollArea isForm>
        <Column align="center">
          <Illustration icon={source.tile.icon} />
        </Column>
        <ProgressBar
          label={titles[stage]}
          fraction={(stageIndex + 0.5) / stages.length}
        />
        <RowCard>
          {Object.values(titles).map((title, index) => (
            <ListRow
              key={title}
              title={title}
              trailing={
                index === stageIndex ? (
                  <ActivityIndicator
                    aria-label="Working"
                    color={color}
                    size={28}
                  />
                ) : (
                  <CheckMark isChecked={index < stageIndex} />
                )
              }
            />
          ))}
        </RowCard>
        <Text variant="caption" color="muted" align="center">
          Either all of it is added, or none.
        </Text>
      </ScrollArea>
    </Screen>
  );
}
