import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import {
  Banner,
  HeaderButton,
  Screen,
  ScreenHeader,
  TextInput,
} from '../../components/common';
import { MemoBanner } from '../../components/entries/MemoNotice';
import { MemoPlayer } from '../../components/entries/MemoPlayer';
import { ReadOnlyBanner } from '../../components/journals/ReadOnlyBanner';
import { useAdapters } from '../../context/ServicesContext';
import { useEntryActions } from '../../hooks/useEntryActions';
import { useJournal } from '../../hooks/useJournals';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useStopPlaybackOnBlur } from '../../hooks/useStopPlaybackOnBlur';
import { EntryFooter } from './EntryFooter';
import { EntryHeading } from './EntryHeading';
import { isChangeAllowed } from './entryLength';
import { useDraft } from './useDraft';
import { useUnsavedTextGuard } from './useUnsavedTextGuard';

export function EntryEditor({ initialEntry, journalId }) {
  const { t } = useTranslation('entries');
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const { draft, entry } = useDraft({ initialEntry, journalId });
  const journal = useJournal(entry.journalId);
  const actions = useEntryActions({
    onBeforeDelete: draft.discard,
    onDeleted: navigation.goBack,
  });
  const isReadOnly = Boolean(journal?.isReadOnly);
  const onMove =
    entry.id && actions.canMove(entry)
      ? () => actions.showMoveSheet(entry)
      : undefined;
  const isKeyboardOpen = useKeyboardHeight() > 0;
  useStopPlaybackOnBlur();
  useUnsavedTextGuard(draft);

  async function saveAndClose() {
    await draft.flush();
    if (
      draft.store.getState().saveState === 'saved' &&
      navigation.isFocused()
    ) {
      haptics.playSuccess();
      navigation.goBack();
    }
  }

  return (
    <Screen
      background="surface"
      isScrollable={false}
      footerStyle={styles.footer}
      footer={
        <EntryFooter
          draft={draft}
          onMove={onMove}
          onDelete={entry.id && (() => actions.confirmDeletion(entry))}
        />
      }
    >
      <ScreenHeader
        right={
          !isReadOnly && (
            <HeaderButton label={t('common:done')} onPress={saveAndClose} />
          )
        }
      />
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={[
          styles.details,
          entry.memo && styles.memoDetails,
          isKeyboardOpen && styles.compactDetails,
        ]}
        contentContainerStyle={styles.detailsContent}
      >
        <EntryHeading entry={entry} journal={journal} onMove={onMove} />
        {isReadOnly && <ReadOnlyBanner />}
        {entry.isConflictCopy && (
          <Banner
            title={t('status.conflictCopy')}
            message={t('conflictCopy')}
          />
        )}
        {entry.memo && <MemoPlayer entry={entry} />}
        {entry.memo && <MemoBanner entry={entry} />}
      </ScrollView>
      <EntryBody
        draft={draft}
        isReadOnly={isReadOnly}
        isNew={!initialEntry}
        hasMemo={Boolean(entry.memo)}
      />
    </Screen>
  );
}

// Subscribes to the text itself, so that a keystroke does not render the screen.
function EntryBody({ draft, isReadOnly, isNew, hasMemo }) {
  const { t } = useTranslation('entries');
  const body = useStore(draft.store, state => state.body);

  // The input scrolls by itself, so iOS keeps the caret in view as it resizes.
  return (
    <TextInput
      multiline
      readOnly={isReadOnly}
      onFocus={() => draft.setFocused(true)}
      onBlur={() => draft.setFocused(false)}
      variant="reading"
      label={t('body.label')}
      placeholder={
        isReadOnly
          ? undefined
          : t(hasMemo ? 'body.memoPlaceholder' : 'body.placeholder')
      }
      autoFocus={isNew}
      value={body}
      onChangeText={text => isChangeAllowed(body, text) && draft.setBody(text)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 0, maxHeight: '65%' },
  memoDetails: { maxHeight: '86%' },
  compactDetails: { maxHeight: '40%' },
  detailsContent: {
    gap: 12,
    paddingHorizontal: 20,
    paddingTop: 16,
    paddingBottom: 8,
  },
  footer: { paddingTop: 4 },
  input: { flex: 1, minHeight: 0, paddingHorizontal: 20, paddingVertical: 4 },
});
