import { StyleSheet } from 'react-native';
import { GUTTER } from '@/theme';

export const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER },
});
