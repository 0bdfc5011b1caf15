import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Screen } from '@/components';
import { useAppDispatch } from '@/hooks/useStore';
import { updatePreferences } from '@/redux/account/preferences';
import {
  DayScene,
  EscalationScene,
  MoneyScene,
  ReplyScene,
} from './components/IntroScenes';
import { Slide, type SlideProps } from './components/Slide';
import { StepDots } from './components/StepDots';
import { useStyles } from './IntroScreen.styles';

const SLIDES: SlideProps[] = [
  {
    scene: <EscalationScene />,
    title: 'Reminders that don’t give up',
    message: 'A notification, then a text, then a call, until someone answers.',
  },
  {
    scene: <ReplyScene />,
    title: 'Remind anyone, no app needed',
    message:
      'Family, teams and clients just reply DONE, and you see it straight away.',
  },
  {
    scene: <DayScene />,
    title: 'Your whole day in one place',
    message:
      'Tasks, habits, notes and your calendar, with an assistant that does the typing.',
  },
  {
    scene: <MoneyScene />,
    title: 'Shared costs, settled fairly',
    message:
      'Split bills in any currency, and get a warning before a budget runs out.',
  },
];

export function IntroScreen() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [index, setIndex] = useState(0);
  const isLastSlide = index >= SLIDES.length - 1;

  function finishIntro(): void {
    dispatch(updatePreferences({ hasSeenIntro: true }));
  }

  function showNextSlide(): void {
    pagerRef.current?.scrollTo({
      x: (index + 1) * width,
      animated: !isMotionReduced,
    });
  }

  return (
    <Screen
      footer={
        <>
          <StepDots index={index} count={SLIDES.length} />
          <Button
            label={isLastSlide ? 'Get started' : 'Next'}
            onPress={isLastSlide ? finishIntro : showNextSlide}
          />
        </>
      }
    >
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        bounces={false}
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        contentContainerStyle={styles.pages}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
          setIndex(Math.round(contentOffset.x / layoutMeasurement.width))
        }
      >
        {width > 0 &&
          SLIDES.map((slide, slideIndex) => (
            <View
              key={slide.title}
              aria-hidden={slideIndex !== index}
              style={[styles.page, { width }]}
            >
              <Slide {...slide} />
            </View>
          ))}
      </ScrollView>
      {!isLastSlide && (
        <Button
          variant="text"
          label="Skip"
          onPress={finishIntro}
          style={[styles.skip, { top: insets.top + 4 }]}
        />
      )}
    </Screen>
  );
}
