import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/common/Button';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useToastClearance } from '../../hooks/useToastClearance';
import { GUTTER } from '../../theme/metrics';
import { ImportProgress } from './ImportProgress';

/** The Import button below the list. It gives its room to the search results while typing. */
export function ImportBar({ activeImport, onImport }) {
  const contentStyle = useContentStyle();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [height, setHeight] = useState(bottom);
  useToastClearance(height - bottom);

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[
        contentStyle,
        styles.bar,
        { paddingBottom: Math.max(bottom, GUTTER) },
      ]}
    >
      {activeImport ? (
        <ImportProgress {...activeImport} />
      ) : (
        <Button icon={Plus} label="Import PDF" onPress={onImport} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 8 },
});
