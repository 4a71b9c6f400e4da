import Info from 'lucide-react-native/icons/info';
import { ScrollView } from 'react-native';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { useContentStyle } from '../../hooks/useContentStyle';
import { PageSection } from './PageSection';
import { PermissionsSection } from './PermissionsSection';
import { WritingSection } from './WritingSection';

export function SettingsScreen({ navigation }) {
  const contentStyle = useContentStyle();

  return (
    <Screen title="Settings">
      <ScrollView contentContainerStyle={contentStyle}>
        <PageSection />
        <WritingSection
          onOpenAssistant={() => navigation.navigate('Assistant')}
        />
        <PermissionsSection />
        <Card hasRows>
          <ListRow
            icon={Info}
            title="About Quillback"
            subtitle="Version, privacy and credits"
            hasChevron
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </ScrollView>
    </Screen>
  );
}
