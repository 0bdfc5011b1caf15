import { useEffect, useRef, useState } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useNow } from '@/hooks/useNow';
import type { Turn } from '@/redux/assistant/assistant';
import { TurnView } from './TurnView';

/** Scrolls to the start of the latest turn, so that a long reply is read from its top. */
export function Conversation({ turns }: { turns: Turn[] }) {
  const now = useNow();
  const isAnimated = !useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const latestOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [measuredTurn, setMeasuredTurn] = useState<Turn>();
  const latestTurn = turns.at(-1);

  useEffect(() => {
    if (measuredTurn && viewportHeight > 0) {
      scrollViewRef.current?.scrollTo({
        y: latestOffsetRef.current,
        animated: isAnimated,
      });
    }
  }, [measuredTurn, viewportHeight, isAnimated]);

  function measureTurn(turn: Turn, event: LayoutChangeEvent): void {
    if (turn === latestTurn) {
      latestOffsetRef.current = event.nativeEvent.layout.y;
      setMeasuredTurn(turn);
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
    >
      {turns.map(turn => (
        <View key={turn.id} onLayout={event => measureTurn(turn, event)}>
          <TurnView turn={turn} isLatest={turn === latestTurn} now={now} />
        </View>
      ))}
    </ScrollView>
  );
}
