import Sparkles from 'lucide-react-native/icons/sparkles';
import { ScrollView } from 'react-native';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Switch } from '../../components/common/Switch';
import { useSettingsStore } from '../../context/StoresContext';
import { useContentStyle } from '../../hooks/useContentStyle';
import { ModelFileCard } from './ModelFileCard';
import { SourcesSection } from './SourcesSection';

export function AssistantScreen() {
  const contentStyle = useContentStyle();
  const isEnabled = useSettingsStore(state => state.assistantEnabled);
  const updateSettings = useSettingsStore(state => state.updateSettings);

  return (
    <Screen title="Assistant">
      <ScrollView contentContainerStyle={contentStyle}>
        <Card hasRows>
          <ListRow
            icon={Sparkles}
            title="Assistant"
            subtitle={
              isEnabled
                ? 'Nothing you ask leaves this device'
                : 'Only weather and schedule answers'
            }
          >
            <Switch
              label="Assistant"
              value={isEnabled}
              onValueChange={value =>
                updateSettings({ assistantEnabled: value })
              }
            />
          </ListRow>
        </Card>
        <SourcesSection />
        <ModelFileCard />
      </ScrollView>
    </Screen>
  );
}
