import { View } from 'react-native';
import { Row } from '@/components';
import { useStyles } from './StepDots.styles';

export function StepDots({ index, count }: { index: number; count: number }) {
  const styles = useStyles();
  return (
    <Row
      accessible
      role="img"
      aria-label={`Step ${index + 1} of ${count}`}
      gap={6}
      justify="center"
      style={styles.dots}
    >
      {Array.from({ length: count }, (_, dotIndex) => (
        <View
          key={dotIndex}
          style={[styles.dot, dotIndex === index && styles.currentDot]}
        />
      ))}
    </Row>
  );
}
