import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Text } from '@/components';
import { useAppSelector } from '@/hooks/useStore';
import { getTheme, ThemeContext, TOUCH_TARGET, useTheme } from '@/theme';
import { SCENE_WIDTH, useStyles } from './Slide.styles';
import { useIsCompactHeight } from './useIsCompactHeight';

const RING_DIAMETERS = [300, 430, 560];

export interface SlideProps {
  /** A decorative illustration, which is scaled down to fit above the texts. */
  scene: ReactNode;
  title: string;
  message: string;
}

export function Slide({ scene, title, message }: SlideProps) {
  const styles = useStyles();
  const isCompact = useIsCompactHeight();
  const paddingTop = useSafeAreaInsets().top + TOUCH_TARGET + 8;
  return (
    <View style={styles.slide}>
      <View aria-hidden style={[styles.header, { paddingTop }]}>
        <SceneFrame>{scene}</SceneFrame>
      </View>
      <Column
        gap={8}
        align="center"
        style={[styles.texts, isCompact && styles.compactTexts]}
      >
        <Text
          role="heading"
          variant={isCompact ? 'section' : 'title'}
          align="center"
          style={styles.text}
        >
          {title}
        </Text>
        <Text color="muted" align="center" style={styles.text}>
          {message}
        </Text>
      </Column>
    </View>
  );
}

function SceneFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const accentName = useAppSelector(state => state.preferences.accentName);
  const unscaledTheme = getTheme(useTheme().colorScheme, accentName, 1);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [sceneHeight, setSceneHeight] = useState(Infinity);
  const scale = Math.min(
    1,
    frame.width / SCENE_WIDTH,
    frame.height / sceneHeight,
  );
  return (
    <View
      style={styles.frame}
      onLayout={event => setFrame(event.nativeEvent.layout)}
    >
      {RING_DIAMETERS.map(diameter => (
        <View
          key={diameter}
          style={[styles.ring, { width: diameter * scale }]}
        />
      ))}
      <View
        style={[styles.scene, { transform: [{ scale }] }]}
        onLayout={event => setSceneHeight(event.nativeEvent.layout.height)}
      >
        <ThemeContext value={unscaledTheme}>{children}</ThemeContext>
      </View>
    </View>
  );
}
