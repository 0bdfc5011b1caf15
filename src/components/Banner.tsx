import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { GAP, RADII, useTheme, type ToneName } from '@/theme';
import { Icon, type IconComponent } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface BannerProps {
  title: string;
  message?: string;
  tone?: ToneName;
  icon?: IconComponent;
  /** Names what `onPress` does, instead of the chevron. */
  actionLabel?: string;
  onPress?(): void;
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon = TriangleAlert,
  actionLabel,
  onPress,
}: BannerProps) {
  const style = [
    styles.banner,
    { backgroundColor: useTheme().tones[tone].tint },
  ];
  const content = (
    <>
      <Icon icon={icon} color={tone} />
      <Column flex={1} gap={0}>
        <Text variant="button" color={tone}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={tone}>
            {message}
          </Text>
        ) : null}
      </Column>
    </>
  );
  return onPress ? (
    <Touchable
      label={[title, message, actionLabel].filter(Boolean).join('. ')}
      onPress={onPress}
      style={style}
    >
      {content}
      {actionLabel ? (
        <Text variant="button" color={tone} align="right" style={styles.action}>
          {actionLabel}
        </Text>
      ) : (
        <Icon icon={ChevronRight} size={18} color={tone} />
      )}
    </Touchable>
  ) : (
    <View role="status" aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 16,
    paddingVertical: 13,
    borderRadius: RADII.card,
  },
  action: { maxWidth: '28%' },
});
