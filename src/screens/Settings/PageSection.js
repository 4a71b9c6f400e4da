import Gauge from 'lucide-react-native/icons/gauge';
import Palette from 'lucide-react-native/icons/palette';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/common/Badge';
import { ListRow } from '../../components/common/ListRow';
import { Section } from '../../components/common/Section';
import { Slider } from '../../components/common/Slider';
import { useSettingsStore } from '../../context/StoresContext';
import {
  MAX_CHARS_PER_SECOND,
  MIN_CHARS_PER_SECOND,
} from '../../stores/settingsStore';
import { LOOKS } from '../../theme/looks';
import { LookPreview } from './LookPreview';
import { PickerRow } from './PickerRow';

const LOOK_OPTIONS = LOOKS.map(({ id, label }) => ({ value: id, label }));

export function PageSection() {
  const lookId = useSettingsStore(state => state.look);
  const charsPerSecond = useSettingsStore(state => state.charsPerSecond);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  // The native thumb jumps back when `value` changes during a drag.
  const [initialCharsPerSecond] = useState(charsPerSecond);

  return (
    <Section title="Page">
      <LookPreview charsPerSecond={charsPerSecond} />
      <PickerRow
        icon={Palette}
        title="Look"
        options={LOOK_OPTIONS}
        value={lookId}
        onValueChange={look => updateSettings({ look })}
      />
      <ListRow icon={Gauge} title="Handwriting speed" hasDivider>
        <Badge label={`${charsPerSecond} letters/s`} />
      </ListRow>
      <Slider
        label="Handwriting speed"
        minimumValue={MIN_CHARS_PER_SECOND}
        maximumValue={MAX_CHARS_PER_SECOND}
        step={1}
        value={initialCharsPerSecond}
        onValueChange={value =>
          updateSettings({ charsPerSecond: Math.round(value) })
        }
        style={styles.slider}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  // It starts under the row's title.
  slider: { marginTop: -10, marginBottom: 2, marginLeft: 50 },
});
