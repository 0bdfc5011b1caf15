import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Text } from '@/components';
import { createStyles, RADII } from '@/theme';

interface BubbleProps {
  text: string;
  caption?: string;
  variant?: 'incoming' | 'outgoing' | 'automatic' | 'failed';
  numberOfLines?: number;
  /** Follows the caption. */
  action?: ReactNode;
}

const TEXT_COLORS = {
  incoming: { text: 'text', caption: 'muted' },
  outgoing: { text: 'onStrong', caption: 'onStrong' },
  automatic: { text: 'text', caption: 'muted' },
  failed: { text: 'text', caption: 'danger' },
} as const;

export function Bubble({
  text,
  caption,
  variant = 'incoming',
  numberOfLines,
  action,
}: BubbleProps) {
  const styles = useStyles();
  const colors = TEXT_COLORS[variant];
  return (
    <View style={[styles.bubble, styles[variant]]}>
      <Text
        selectable={numberOfLines === undefined}
        variant={variant === 'automatic' ? 'caption' : undefined}
        color={colors.text}
        numberOfLines={numberOfLines}
      >
        {text}
      </Text>
      {caption ? (
        <Row wraps gap={0} style={styles.captionRow}>
          <Text
            variant="caption"
            color={colors.caption}
            isTabular
            style={styles.caption}
          >
            {caption}
          </Text>
          {action ? <View style={styles.action}>{action}</View> : null}
        </Row>
      ) : null}
    </View>
  );
}

const TAIL_RADIUS = 6;

const useStyles = createStyles(({ colors, tones }) => ({
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADII.card,
  },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.inset,
  },
  outgoing: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: tones.accent.strong,
  },
  automatic: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: tones.accent.tint,
  },
  failed: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: tones.danger.tint,
  },
  captionRow: { columnGap: 6 },
  caption: { flexShrink: 1 },
  // Keeps the action's full touch target without making the bubble taller.
  action: { marginVertical: -10 },
}));
