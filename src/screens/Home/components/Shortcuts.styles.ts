import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // The chips' touch targets supply the space below the header.
  row: { marginTop: -6 },
});
