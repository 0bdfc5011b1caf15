import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  card: { gap: 2, padding: 8 },
  title: { flexShrink: 1 },
});
