import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  scheduleCard: { gap: 6, paddingTop: 4 },
});
