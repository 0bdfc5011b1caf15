import { StyleSheet } from 'react-native';

export const CARD_PADDING = 6;

export const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: CARD_PADDING },
  heading: { paddingHorizontal: 8 },
});
