import { StyleSheet, View } from 'react-native';
import { useTheme, type ToneName } from '@/theme';
import { getAvatarTone } from '@/theme/avatarTone';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const DEFAULT_SIZE = 44;

export function IconTile({
  icon,
  tone = 'accent',
  size = DEFAULT_SIZE,
}: {
  icon: IconComponent;
  tone?: ToneName;
  size?: number;
}) {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.32,
          backgroundColor,
        },
      ]}
    >
      <Icon icon={icon} size={size * 0.48} color={tone} />
    </View>
  );
}

/** A person's initial, in a colour that depends only on the name. */
export function Avatar({
  name,
  size = DEFAULT_SIZE,
}: {
  name: string;
  size?: number;
}) {
  const [initial] = name;
  const tone = getAvatarTone(name);
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Text variant={size > DEFAULT_SIZE ? 'section' : 'button'} color={tone}>
        {initial?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
