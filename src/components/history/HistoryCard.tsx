import Share from 'lucide-react-native/icons/share';
import { Card, ChipButton, Column, Row, Text } from '..';
import type { History } from '@/domain/reminders/history';
import { useDisclosure } from '@/hooks/useDisclosure';
import { describeRate } from '@/text/reminders/history';
import { HistoryGrid } from './HistoryGrid';
import { ReportSheet, type ReportScope } from './ReportSheet';

export function HistoryCard({
  history,
  ...scope
}: ReportScope & { history: History }) {
  const { dates, rows, rate } = history;
  const reportSheet = useDisclosure();
  return (
    <Card>
      <Column gap={0}>
        <Row wraps justify="space-between" gap={0}>
          {rate.percentage === null ? (
            <Text variant="section">History</Text>
          ) : (
            <Text isTabular variant="title">{`${rate.percentage}%`}</Text>
          )}
          <ChipButton
            icon={Share}
            label="Share report"
            onPress={reportSheet.open}
          />
        </Row>
        <Text variant="caption" color="muted">
          {describeRate(rate)}
        </Text>
      </Column>
      {rows.length > 0 && <HistoryGrid dates={dates} rows={rows} />}
      {reportSheet.isOpen && (
        <ReportSheet
          {...scope}
          today={dates.at(-1)!}
          onClose={reportSheet.close}
        />
      )}
    </Card>
  );
}
