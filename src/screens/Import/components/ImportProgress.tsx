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
import type { ImportPreview, ImportStage } from '@/redux/imports/imports';
import { useTheme } from '@/theme';
import { describeRowCounts } from '../importTexts';
import { SOURCES } from './sources';

export function ImportProgress({
  preview,
  stage,
}: {
  preview: ImportPreview;
  stage: ImportStage;
}) {
  const color = useTheme().tones.accent.strong;
  const source = SOURCES[preview.kind];
  const titles: Record<ImportStage, string> = {
    sending: 'Checking for changes',
    adding: `Adding ${describeRowCounts(preview.rows.filter(row => row.is_selected))}`,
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
