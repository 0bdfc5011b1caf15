import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  card: { flex: 1, gap: 8, justifyContent: 'space-between' },
});
