import { StyleSheet, View } from 'react-native';
import { Chip } from '../common/Chip';

/** The readings of a handwritten question, of which the user picks one. */
export function CandidateChips({ candidates, onSelect }) {
  return (
    <View style={styles.chips}>
      {candidates.map(candidate => (
        <Chip
          key={candidate}
          label={candidate}
          onPress={() => onSelect(candidate)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
