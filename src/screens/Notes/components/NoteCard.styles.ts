import { StyleSheet } from 'react-native';

const PADDING = 14;

export const styles = StyleSheet.create({
  card: { padding: PADDING },
  content: { gap: 6, margin: -PADDING, padding: PADDING },
  title: { flex: 1, fontWeight: '700' },
});
