import { StyleSheet } from 'react-native';
import { GAP, GUTTER } from '@/theme';

export const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingBottom: GAP },
  greeting: { fontSize: 24, lineHeight: 30 },
  compactGreeting: { fontSize: 17, lineHeight: 22 },
});
