import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  leadFields: { paddingBottom: 12 },
  mainCard: { paddingBottom: 4 },
});
