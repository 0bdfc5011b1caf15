import { StyleSheet } from 'react-native';
import { GUTTER } from '../../theme';

export const styles = StyleSheet.create({
  pages: { height: '100%' },
  page: { height: '100%' },
  skip: { position: 'absolute', right: GUTTER },
});
