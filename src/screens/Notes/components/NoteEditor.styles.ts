import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/theme';

export const styles = StyleSheet.create({
  title: { paddingVertical: 4 },
  body: { minHeight: TOUCH_TARGET },
  soleBody: { minHeight: 280 },
});
