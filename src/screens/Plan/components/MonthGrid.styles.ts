import { StyleSheet } from 'react-native';

export const CARD_PADDING = 8;

export const styles = StyleSheet.create({
  card: { gap: 2, padding: CARD_PADDING },
  title: { flexShrink: 1 },
});
