import { StyleSheet } from 'react-native';
import { Card, Column, ProgressBar, Row, Text } from '@/components';
import { getUsedAmount, isNearLimit, type LimitUsage } from '@/domain/usage';
import { capitalizeText } from '@/text/phrases';
import { formatUsage, LIMIT_NOUNS } from '@/text/usage';

export function UsageCard({ usages }: { usages: LimitUsage[] }) {
  return (
    <Card style={styles.card}>
      {usages.map(usage => {
        const title = capitalizeText(LIMIT_NOUNS[usage.name]);
        return (
          <Column key={usage.name} gap={6}>
            <Row wraps gap={4} style={styles.texts}>
              <Text>{title}</Text>
              <Text
                variant="caption"
                color={isNearLimit(usage) ? 'warning' : 'muted'}
              >
                {formatUsage(usage)}
              </Text>
            </Row>
            <ProgressBar
              label={title}
              fraction={getUsedAmount(usage) / usage.maximum}
              tone={isNearLimit(usage) ? 'warning' : 'accent'}
            />
          </Column>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  texts: { justifyContent: 'space-between' },
});
