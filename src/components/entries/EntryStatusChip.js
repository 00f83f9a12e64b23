import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileLock from 'lucide-react-native/icons/file-lock';
import Files from 'lucide-react-native/icons/files';
import Loader from 'lucide-react-native/icons/loader';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../common';

const CHIPS = {
  transcribing: { icon: Loader, tone: 'accent' },
  pending_upload: { icon: CloudOff, tone: 'warning' },
  failed: { icon: CircleAlert, tone: 'danger' },
  voiceMemo: { icon: AudioLines, tone: 'accent' },
  unreadable: { icon: FileLock, tone: 'neutral' },
  conflictCopy: { icon: Files, tone: 'warning' },
};

function getChipName(entry) {
  if (entry.isUnreadable) {
    return 'unreadable';
  }
  if (entry.memo?.isBlocked) {
    return 'voiceMemo';
  }
  return entry.isConflictCopy ? 'conflictCopy' : entry.status;
}

/** Renders nothing for an ordinary, ready entry. */
export function EntryStatusChip({ entry }) {
  const { t } = useTranslation('entries');
  const name = getChipName(entry);
  return name in CHIPS ? (
    <StatusChip {...CHIPS[name]} label={t(`status.${name}`)} />
  ) : null;
}
