import Box from 'lucide-react-native/icons/box';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { Badge } from '../../components/common/Badge';
import { ListRow } from '../../components/common/ListRow';
import { Section } from '../../components/common/Section';
import { Switch } from '../../components/common/Switch';
import { QUESTION_DELAYS_MS } from '../../constants/timing';
import { useSettingsStore } from '../../context/StoresContext';
import { useAssistantStatus } from '../../hooks/useAssistantStatus';
import { useTableModeSwitch } from '../../hooks/useTableModeSwitch';
import { PickerRow } from './PickerRow';

const DELAY_OPTIONS = QUESTION_DELAYS_MS.map(delayMs => ({
  value: delayMs,
  label: `${delayMs / 1000} s`,
}));

export function WritingSection({ onOpenAssistant }) {
  const questionDelayMs = useSettingsStore(state => state.questionDelayMs);
  const haptics = useSettingsStore(state => state.haptics);
  const tableMode = useSettingsStore(state => state.tableMode);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  const { badge } = useAssistantStatus();
  const switchTableMode = useTableModeSwitch();

  return (
    <Section title="Writing">
      <ListRow
        icon={Sparkles}
        title="Assistant"
        subtitle="Answers stay on this device"
        hasChevron
        onPress={onOpenAssistant}
      >
        <Badge {...badge} />
      </ListRow>
      <PickerRow
        icon={Timer}
        title="Question delay"
        subtitle="The pause before ink is read"
        hasDivider
        options={DELAY_OPTIONS}
        value={questionDelayMs}
        onValueChange={value => updateSettings({ questionDelayMs: value })}
      />
      <ListRow
        icon={Vibrate}
        title="Haptics"
        subtitle="A light tap when the stylus lands"
        hasDivider
      >
        <Switch
          label="Haptics"
          value={haptics}
          onValueChange={value => updateSettings({ haptics: value })}
        />
      </ListRow>
      <ListRow
        icon={Box}
        title="Table mode"
        subtitle="Lay the page on a real surface"
        hasDivider
      >
        <Switch
          label="Table mode"
          value={tableMode}
          onValueChange={switchTableMode}
        />
      </ListRow>
    </Section>
  );
}
