import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import { Badge } from '../../components/common/Badge';
import { ListRow } from '../../components/common/ListRow';
import { Section } from '../../components/common/Section';
import { useServices } from '../../context/ServicesContext';
import { usePermission } from '../../hooks/usePermission';

const PERMISSIONS = [
  {
    name: 'location',
    icon: MapPin,
    title: 'Location',
    subtitle: 'For weather questions',
  },
  {
    name: 'calendar',
    icon: Calendar,
    title: 'Calendar',
    subtitle: 'For schedule questions',
  },
  {
    name: 'microphone',
    icon: Mic,
    title: 'Microphone',
    subtitle: 'For dictation',
  },
  { name: 'camera', icon: Camera, title: 'Camera', subtitle: 'For Table mode' },
];

const STATUS_BADGES = {
  granted: { label: 'Allowed', tone: 'success' },
  denied: { label: 'Denied', tone: 'danger' },
  undetermined: { label: 'Not asked', tone: 'neutral' },
  unavailable: { label: 'Unavailable', tone: 'neutral' },
};

export function PermissionsSection() {
  return (
    <Section title="Permissions">
      {PERMISSIONS.map((permission, index) => (
        <PermissionRow
          key={permission.name}
          hasDivider={index > 0}
          {...permission}
        />
      ))}
    </Section>
  );
}

function PermissionRow({ name, ...rowProps }) {
  const { permissions } = useServices();
  const { status, requestPermission } = usePermission(name);

  function changePermission() {
    // The settings of iOS list a permission only after the app has requested it.
    if (status === 'undetermined') {
      requestPermission();
    } else {
      permissions.openSystemSettings();
    }
  }

  return (
    <ListRow hasChevron onPress={changePermission} {...rowProps}>
      {status && <Badge {...STATUS_BADGES[status]} />}
    </ListRow>
  );
}
