import { StyleSheet } from 'react-native';
import { GAP } from '@/theme';

export const styles = StyleSheet.create({
  fields: { paddingBottom: GAP },
});
