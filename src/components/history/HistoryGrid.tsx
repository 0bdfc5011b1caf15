import { View } from 'react-native';
import { Column, Icon, Row, Text } from '..';
import type { History, HistoryRow } from '@/domain/reminders/history';
import type { OutcomeKind } from '@/domain/reminders/outcomes';
import { formatDate } from '@/text/dates';
import { formatRowLabel } from '@/text/reminders/history';
import { createStyles, useTheme } from '@/theme';
import {
  OUTCOME_CHIPS,
  type FinalOutcomeKind,
} from '@/theme/appearance/outcomeAppearance';

const FINAL_KINDS = Object.keys(OUTCOME_CHIPS) as FinalOutcomeKind[];
const ROW_GAP = 4;

const formatDay = (date: string) =>
  formatDate(date, { day: 'numeric', month: 'short' });

export function HistoryGrid({ dates, rows }: Omit<History, 'rate'>) {
  const styles = useStyles();
  const presentKinds = FINAL_KINDS.filter(kind =>
    rows.some(row => row.cells.includes(kind)),
  );
  return (
    <Column gap={6}>
      <Row gap={8} align="stretch">
        <Column aria-hidden gap={ROW_GAP}>
          {rows.map(({ key }) => (
            <Text
              key={key}
              isTabular
              variant="caption"
              color="muted"
              style={styles.rowLabel}
            >
              {formatRowLabel(key)}
            </Text>
          ))}
          {/* Takes the height of the dates below the cells. */}
          <Text variant="caption"> </Text>
        </Column>
        <Column flex={1} gap={ROW_GAP}>
          {rows.map(row => (
            <View
              key={row.key}
              accessible
              role="img"
              aria-label={describeRow(row, dates)}
              style={styles.row}
            >
              {row.cells.map((kind, index) => (
                <Cell key={dates[index]} kind={kind} />
              ))}
            </View>
          ))}
          <Row justify="space-between">
            <Text variant="caption" color="muted">
              {formatDay(dates[0]!)}
            </Text>
            <Text variant="caption" color="muted">
              Today
            </Text>
          </Row>
        </Column>
      </Row>
      <View aria-hidden style={styles.legend}>
        {presentKinds.map(kind => (
          <Row key={kind} gap={4}>
            <View style={styles.legendCell}>
              <Cell kind={kind} />
            </View>
            <Text variant="caption" color="muted">
              {OUTCOME_CHIPS[kind].label}
            </Text>
          </Row>
        ))}
      </View>
    </Column>
  );
}

function Cell({ kind }: { kind: OutcomeKind | undefined }) {
  const styles = useStyles();
  const { tones } = useTheme();
  if (kind === undefined) {
    return (
      <View style={styles.cell}>
        <View style={styles.dot} />
      </View>
    );
  }
  if (kind === 'pending') {
    return <View style={[styles.cell, styles.pending]} />;
  }
  const { icon, tone = 'neutral' } = OUTCOME_CHIPS[kind];
  const { tint } = tones[tone];
  return (
    <View style={[styles.cell, { backgroundColor: tint, borderColor: tint }]}>
      {icon && <Icon icon={icon} size={10} color={tone} />}
    </View>
  );
}

/** Returns text such as "08:00. Confirmed: 3 Jan, 4 Jan. Missed: 5 Jan". */
function describeRow({ key, cells }: HistoryRow, dates: string[]): string {
  const parts = FINAL_KINDS.filter(kind => cells.includes(kind)).map(kind => {
    const days = dates
      .filter((_, index) => cells[index] === kind)
      .map(formatDay);
    return `${OUTCOME_CHIPS[kind].label}: ${days.join(', ')}`;
  });
  return [formatRowLabel(key), ...parts].join('. ');
}

const useStyles = createStyles(({ colors }) => ({
  rowLabel: { paddingVertical: 2 },
  row: { flex: 1, flexDirection: 'row', gap: 2 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  pending: { borderColor: colors.switchTrack },
  dot: { width: 3, height: 3, borderRadius: 2, backgroundColor: colors.border },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 4 },
  legendCell: { width: 16, height: 16 },
}));
