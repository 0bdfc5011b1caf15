import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createStyles,
  GAP,
  GUTTER,
  RADII,
  TOUCH_TARGET,
  useTheme,
} from '@/theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

const OVERLAP = 24;
const LONG_TITLE_LENGTH = 40;
const TITLE_CHARACTER_WIDTH = 11;
/** Half a character, because a subtitle may take two lines. */
const SUBTITLE_CHARACTER_WIDTH = 3.5;
const BUTTON_WIDTH = TOUCH_TARGET + GAP;

interface HeaderProps {
  title: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

/** `isModal` shows a close icon instead of a back arrow. */
export function BackButton({ isModal }: { isModal?: boolean }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isModal ? X : ChevronLeft}
      label={isModal ? 'Close' : 'Back'}
      onPress={navigation.goBack}
    />
  );
}

export function PlainHeader({
  title,
  actions,
  isModal,
}: HeaderProps & { isModal?: boolean }) {
  const styles = useStyles();
  return (
    <Row style={[styles.plain, { paddingTop: useSafeAreaInsets().top + GAP }]}>
      <BackButton isModal={isModal} />
      <Text
        role="heading"
        variant="section"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
    </Row>
  );
}

interface TintedHeaderProps extends HeaderProps {
  subtitle?: string;
  hasBackButton?: boolean;
  /** A card or segmented control that overlaps the header's bottom edge. */
  children?: ReactNode;
}

export function TintedHeader({
  title,
  subtitle,
  actions,
  hasBackButton,
  children,
}: TintedHeaderProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const titleWidth =
    Math.max(
      title.length * TITLE_CHARACTER_WIDTH,
      (subtitle?.length ?? 0) * SUBTITLE_CHARACTER_WIDTH,
    ) *
    fontScale *
    useTheme().textScale;
  const buttonCount = 1 + countActions(actions);
  const isTitleBelow =
    hasBackButton &&
    titleWidth > width - 2 * GUTTER - buttonCount * BUTTON_WIDTH;
  const isSmallTitle = hasBackButton || title.length > LONG_TITLE_LENGTH;
  const titles = (
    <Column gap={2} flex={isTitleBelow ? undefined : 1}>
      <Text role="heading" variant={isSmallTitle ? 'section' : 'title'}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
  return (
    <View style={styles.container}>
      <Column
        style={[
          styles.tinted,
          { paddingTop: useSafeAreaInsets().top + GAP },
          Boolean(children) && styles.overlapped,
        ]}
      >
        <Row wraps justify="space-between">
          {hasBackButton && <BackButton />}
          {!isTitleBelow && titles}
          <Row gap={10}>{actions}</Row>
        </Row>
        {isTitleBelow && titles}
      </Column>
      {children ? <Column style={styles.overlapping}>{children}</Column> : null}
    </View>
  );
}

function countActions(actions: ReactNode): number {
  const isFragment =
    isValidElement<PropsWithChildren>(actions) && actions.type === Fragment;
  return Children.toArray(isFragment ? actions.props.children : actions).length;
}

const useStyles = createStyles(({ tones }) => ({
  plain: { paddingHorizontal: GUTTER, paddingBottom: GAP },
  title: { flex: 1 },
  container: { paddingBottom: GAP },
  tinted: {
    padding: GUTTER,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
    backgroundColor: tones.accent.tint,
  },
  overlapped: { paddingBottom: OVERLAP + 16 },
  overlapping: { marginTop: -OVERLAP, paddingHorizontal: GUTTER },
}));
