import BookOpen from 'lucide-react-native/icons/book-open';
import Cpu from 'lucide-react-native/icons/cpu';
import FileBox from 'lucide-react-native/icons/file-box';
import { Badge } from '../../components/common/Badge';
import { ListRow } from '../../components/common/ListRow';
import { Section } from '../../components/common/Section';
import { useAssistantStatus } from '../../hooks/useAssistantStatus';

const SOURCES = [
  {
    id: 'modelFile',
    icon: FileBox,
    title: 'Your model file',
    subtitle: 'Any topic, from the file that you added',
    missing: { subtitle: 'Any topic, on most recent phones', label: 'None' },
  },
  {
    id: 'systemModel',
    icon: Cpu,
    title: 'System model',
    subtitle: 'Any topic, built into this device',
    missing: { subtitle: 'Not offered on this device', label: 'Unavailable' },
  },
  {
    id: 'reference',
    icon: BookOpen,
    title: 'Built-in reference',
    subtitle: 'Definitions, sums, key sentences',
  },
];

function describeSource(
  { id, subtitle, missing },
  { isEnabled, availableSources },
) {
  if (!availableSources.includes(id)) {
    return { ...missing, tone: 'neutral' };
  }
  if (!isEnabled) {
    return { subtitle, label: 'Off', tone: 'neutral' };
  }
  return id === availableSources[0]
    ? { subtitle, label: 'In use', tone: 'success' }
    : { subtitle, label: 'Backup', tone: 'neutral' };
}

/** Lists what can answer, in the order in which each is tried. */
export function SourcesSection() {
  const status = useAssistantStatus();

  return (
    <Section title="What answers you">
      {SOURCES.map((source, index) => {
        const { subtitle, label, tone } = describeSource(source, status);
        return (
          <ListRow
            key={source.id}
            accessible
            aria-label={`${source.title}, ${label}. ${subtitle}`}
            icon={source.icon}
            title={source.title}
            subtitle={subtitle}
            hasDivider={index > 0}
          >
            <Badge label={label} tone={tone} />
          </ListRow>
        );
      })}
    </Section>
  );
}
