import FileLock from 'lucide-react-native/icons/file-lock';
import { IconSquare } from './IconSquare';
import { JOURNAL_GLYPHS } from './journalGlyphs';

export function JournalIcon({ journal, size = 44 }) {
  if (journal.isUnreadable) {
    return <IconSquare icon={FileLock} tone="neutral" size={size} />;
  }
  // A newer version of the app may sync an icon that this one lacks.
  const icon = JOURNAL_GLYPHS[journal.icon] ?? JOURNAL_GLYPHS['book-open'];
  return <IconSquare icon={icon} fillColor={journal.color} size={size} />;
}
