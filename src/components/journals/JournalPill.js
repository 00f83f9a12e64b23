import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { JournalIcon, PillButton } from '../common';

/** A journal's icon and name; with `onPress`, a button that changes the journal. */
export function JournalPill({ journal, onPress, ...props }) {
  const { t } = useTranslation('journals');
  return (
    <PillButton
      label={journal.isUnreadable ? t('unreadable.name') : journal.name}
      color="text"
      leading={<JournalIcon journal={journal} size={20} />}
      trailingIcon={onPress && ChevronDown}
      onPress={onPress}
      {...props}
    />
  );
}
