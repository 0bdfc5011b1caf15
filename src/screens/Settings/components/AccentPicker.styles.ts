import { StyleSheet } from 'react-native';
import { RADII, TOUCH_TARGET } from '@/theme';

export const styles = StyleSheet.create({
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
