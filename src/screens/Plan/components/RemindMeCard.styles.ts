import { StyleSheet } from 'react-native';
import { GAP } from '@/theme';

export const styles = StyleSheet.create({
  fields: { paddingVertical: GAP },
  storedError: { paddingBottom: GAP },
});
