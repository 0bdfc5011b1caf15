import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  escalatingCard: { gap: 2, paddingTop: 6 },
});
