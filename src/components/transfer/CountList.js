import BookOpen from 'lucide-react-native/icons/book-open';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Copy from 'lucide-react-native/icons/copy';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileMinus from 'lucide-react-native/icons/file-minus';
import Image from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { IconSquare, ListGroup, ListRow, Text } from '../common';

const ICONS = {
  journals: BookOpen,
  entries: NotebookPen,
  summaries: Sparkles,
  memos: Mic,
  copies: Copy,
  existing: CheckCheck,
  photos: Image,
  audio: Volume2,
  otherFiles: Paperclip,
  empty: FileMinus,
  unreadable: FileLock,
};

/** A row for each of `counts` that is not zero. Its keys are those of `ICONS`. */
export function CountList({ counts, tone = 'accent', ...groupProps }) {
  const { t } = useTranslation('transfer');
  const { formatNumber } = useFormatter();
  const rows = Object.entries(counts).filter(([, count]) => count > 0);
  if (rows.length === 0) {
    return null;
  }
  return (
    <ListGroup {...groupProps}>
      {rows.map(([name, count]) => (
        <ListRow
          key={name}
          leading={<IconSquare icon={ICONS[name]} tone={tone} />}
          title={t(`counts.${name}`)}
          trailing={<Text variant="label">{formatNumber(count)}</Text>}
        />
      ))}
    </ListGroup>
  );
}
