import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ListRow } from '../../../components/common/ListRow';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { getFailureMessage } from './exportTexts';

const TITLE = 'Couldn’t export the copy';

export function ExportFailure({ error }) {
  const message = getFailureMessage(error);
  useAnnouncement(`${TITLE}. ${message}`);

  return (
    <ListRow
      icon={TriangleAlert}
      tone="danger"
      title={TITLE}
      subtitle={message}
    />
  );
}
