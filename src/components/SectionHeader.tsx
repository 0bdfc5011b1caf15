import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress(): void };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Row wraps style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="text" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 6 },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { marginVertical: -9 },
});
