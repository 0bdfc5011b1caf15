import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { createStyles, SHADOWS, useTheme } from '@/theme';
import { Icon, type IconComponent } from './Icon';

/** A tile with `icon` in front of two cards. */
export function Illustration({ icon }: { icon: IconComponent }) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={200} height={150}>
        <Circle cx={100} cy={75} r={70} fill={tones.accent.tint} />
        <Rect
          x={14}
          y={34}
          width={92}
          height={34}
          rx={12}
          fill={colors.surface}
          stroke={colors.border}
        />
        <Rect x={26} y={47} width={34} height={8} rx={4} fill={colors.border} />
        <Rect
          x={94}
          y={86}
          width={92}
          height={34}
          rx={12}
          fill={colors.surface}
          stroke={colors.border}
        />
        <Rect
          x={142}
          y={99}
          width={32}
          height={8}
          rx={4}
          fill={tones.accent.base}
        />
        <Circle cx={166} cy={30} r={6} fill={tones.warning.base} />
        <Circle cx={30} cy={116} r={4} fill={tones.purple.base} />
      </Svg>
      <View style={styles.tile}>
        <Icon icon={icon} size={34} color="onStrong" />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  container: { alignItems: 'center', justifyContent: 'center' },
  tile: {
    position: 'absolute',
    padding: 18,
    borderRadius: 22,
    backgroundColor: tones.accent.strong,
    boxShadow: SHADOWS.floating,
  },
}));
