import Box from 'lucide-react-native/icons/box';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { ListRow } from '../../components/common/ListRow';
import { Section } from '../../components/common/Section';
import { Switch } from '../../components/common/Switch';
import { QUESTION_DELAYS_MS } from '../../constants/timing';
import { useSettingsStore } from '../../context/StoresContext';
import { PickerRow } from './PickerRow';

const DELAY_OPTIONS = QUESTION_DELAYS_MS.map(delayMs => ({
  value: delayMs,
  label: `${delayMs / 1000} s`,
}));

export function WritingSection({ onOpenAssistant }) {
  const questionDelayMs = useSettingsStore(state => state.questionDelayMs);
  const updateSettings = useSettingsStore(state => state.updateSettings);

  return (
    <Section title="Writing">
      <ListRow
        icon={Sparkles}
        title="Assistant"
        subtitle="Answers stay on this device"
        hasChevron
        onPress={onOpenAssistant}
      />
      <PickerRow
        icon={Timer}
        title="Question delay"
        subtitle="The pause before ink is read"
        hasDivider
        options={DELAY_OPTIONS}
        value={questionDelayMs}
        onValueChange={value => updateSettings({ questionDelayMs: value })}
      />
      <SwitchRow
        settingName="haptics"
        icon={Vibrate}
        title="Haptics"
        subtitle="A light tap when the stylus lands"
      />
      <SwitchRow
        settingName="tableMode"
        icon={Box}
        title="Table mode"
        subtitle="Lay the page on a real surface"
      />
    </Section>
  );
}

function SwitchRow({ settingName, icon, title, subtitle }) {
  const isOn = useSettingsStore(state => state[settingName]);
  const updateSettings = useSettingsStore(state => state.updateSettings);

  return (
    <ListRow icon={icon} title={title} subtitle={subtitle} hasDivider>
      <Switch
        label={title}
        value={isOn}
        onValueChange={value => updateSettings({ [settingName]: value })}
      />
    </ListRow>
  );
}
