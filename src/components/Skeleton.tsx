import { View } from 'react-native';
import { createStyles, RADII } from '@/theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

const TITLE_WIDTHS = ['70%', '50%', '80%', '60%'] as const;

export function Skeleton() {
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {TITLE_WIDTHS.map(width => (
        <Card key={width}>
          <Row>
            <View style={styles.tile} />
            <Column flex={1} gap={8}>
              <View style={[styles.line, { width }]} />
              <View style={styles.line} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    width: 44,
    height: 44,
    borderRadius: RADII.input,
    backgroundColor: colors.inset,
  },
  line: {
    width: '30%',
    height: 12,
    borderRadius: RADII.pill,
    backgroundColor: colors.inset,
  },
}));
