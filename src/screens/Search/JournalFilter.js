import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { PillButton } from '../../components/common';
import { JournalPill } from '../../components/journals/JournalPill';
import { useJournalsQuery } from '../../hooks/useJournals';
import { createStyleHook } from '../../theme';

/** A null `journalId` means all journals. With one journal there is no choice. */
export function JournalFilter({ journalId, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation('search');
  const journals = useJournalsQuery().data ?? [];
  if (journals.length < 2) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.pills}
    >
      <PillButton
        label={t('allJournals')}
        color="text"
        lineCount={1}
        isSelected={journalId === null}
        onPress={() => onChange(null)}
      />
      {journals.map(journal => (
        <JournalPill
          key={journal.id}
          journal={journal}
          trailingIcon={undefined}
          lineCount={1}
          isSelected={journal.id === journalId}
          onPress={() => onChange(journal.id)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  pills: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
