import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  createStyles,
  GAP,
  RADII,
  SHADOWS,
  useTheme,
  type ToneName,
} from '@/theme';

interface CardProps extends ViewProps {
  outline?: ToneName;
}

export function Card({ outline, style, ...props }: CardProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View
      style={[
        styles.card,
        outline && { borderWidth: 1.5, borderColor: tones[outline].base },
        style,
      ]}
      {...props}
    />
  );
}

/** A card of rows with a divider between them. */
export function RowCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.rowCard}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: GAP,
    padding: 16,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  rowCard: { gap: 0, paddingVertical: 4 },
  divider: { height: 1, backgroundColor: colors.border },
}));
