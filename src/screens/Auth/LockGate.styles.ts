import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
