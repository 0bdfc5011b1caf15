import BellRing from 'lucide-react-native/icons/bell-ring';
import {
  Card,
  Chip,
  IconTile,
  ListRow,
  RowCard,
  Screen,
  ScrollArea,
  SectionHeader,
  SegmentedControl,
  Stepper,
  TintedHeader,
} from '@/components';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { updatePreferences } from '@/redux/account/preferences';
import { MAX_TEXT_SCALE } from '@/theme';
import { AccentPicker } from './components/AccentPicker';

const THEME_LABELS = { system: 'Automatic', light: 'Light', dark: 'Dark' };
const MIN_TEXT_PERCENT = 90;

export function AppearanceScreen() {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(state => state.preferences);
  const textPercent = Math.round(preferences.textScale * 100);
  const header = (
    <TintedHeader
      hasBackButton
      title="Appearance"
      subtitle="For this phone only"
    >
      <RowCard>
        <ListRow
          title="A reminder"
          subtitle="This is how it will look"
          leading={<IconTile icon={BellRing} />}
          detail={<Chip tone="accent" label="Preview" />}
        />
      </RowCard>
    </TintedHeader>
  );
  return (
    <Screen>
      <ScrollArea isForm header={header}>
        <SectionHeader title="Theme" />
        <SegmentedControl
          labels={THEME_LABELS}
          value={preferences.colorScheme}
          onChange={colorScheme => dispatch(updatePreferences({ colorScheme }))}
        />
        <SectionHeader title="Colour" />
        <Card>
          <AccentPicker
            value={preferences.accentName}
            onChange={accentName => dispatch(updatePreferences({ accentName }))}
          />
        </Card>
        <SectionHeader title="Text" />
        <RowCard>
          <ListRow
            title="Size"
            detail={
              <Stepper
                label="text size"
                value={textPercent}
                valueText={`${textPercent}%`}
                min={MIN_TEXT_PERCENT}
                max={Math.round(MAX_TEXT_SCALE * 100)}
                step={10}
                onChange={percent =>
                  dispatch(updatePreferences({ textScale: percent / 100 }))
                }
              />
            }
          />
        </RowCard>
      </ScrollArea>
    </Screen>
  );
}
