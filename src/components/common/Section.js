import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { SectionLabel } from './SectionLabel';

/** A labelled card of ListRows. */
export function Section({ title, children }) {
  return (
    <View>
      <SectionLabel style={styles.label}>{title}</SectionLabel>
      <Card hasRows>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 4, marginBottom: 8, marginHorizontal: 4 },
});
