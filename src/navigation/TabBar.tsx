import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Text, View } from 'react-native';
import { Icon, Touchable } from '@/components';
import { createStyles, RADII, SHADOWS, TAB_BAR } from '@/theme';
import type { TabRoutes } from './routes';
import { TAB_SCREENS } from './screens';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const bottom = Math.max(insets.bottom, TAB_BAR.inset);
  return (
    <>
      <View
        style={[styles.backdrop, { height: bottom + TAB_BAR.height / 2 }]}
      />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map(({ name, params }, index) => {
          const isSelected = index === state.index;
          return (
            <Touchable
              key={name}
              role="tab"
              label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name, params)}
              style={styles.tab}
            >
              <Icon
                icon={TAB_SCREENS[name as keyof TabRoutes].icon}
                size={23}
                color={isSelected ? 'accent' : 'muted'}
              />
              {/* As in the system's tab bars, the labels keep one size so that five fit. */}
              <Text
                allowFontScaling={false}
                style={[styles.label, isSelected && styles.selectedLabel]}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  backdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  bar: {
    position: 'absolute',
    left: TAB_BAR.inset,
    right: TAB_BAR.inset,
    height: TAB_BAR.height,
    flexDirection: 'row',
    paddingHorizontal: 12,
    borderRadius: RADII.pill,
    // The dark theme's shadow does not separate the bar from a card beneath it.
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 4 },
  label: { fontSize: 11, fontWeight: '600', color: colors.mutedText },
  selectedLabel: { fontWeight: '700', color: tones.accent.strong },
}));
