import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import {
  Banner,
  HeaderButton,
  Screen,
  ScreenHeader,
  Text,
  TextInput,
} from '../../components/common';
import { MemoBanner } from '../../components/entries/MemoNotice';
import { MemoPlayer } from '../../components/entries/MemoPlayer';
import { ReadOnlyBanner } from '../../components/journals/ReadOnlyBanner';
import { useAdapters } from '../../context/ServicesContext';
import { useEntryActions } from '../../hooks/useEntryActions';
import { useJournal } from '../../hooks/useJournals';
import { useStopPlaybackOnBlur } from '../../hooks/useStopPlaybackOnBlur';
import { EntryFooter } from './EntryFooter';
import { EntryHeading } from './EntryHeading';
import { isChangeAllowed } from './entryLength';
import { useDraft } from './useDraft';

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
  useStopPlaybackOnBlur();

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
      contentStyle={styles.content}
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
      <EntryHeading entry={entry} journal={journal} onMove={onMove} />
      {isReadOnly && <ReadOnlyBanner />}
      {entry.isConflictCopy && (
        <Banner title={t('status.conflictCopy')} message={t('conflictCopy')} />
      )}
      {entry.memo && <MemoPlayer entry={entry} />}
      {entry.memo && <MemoBanner entry={entry} />}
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

  if (isReadOnly) {
    return (
      <Text variant="reading" selectable>
        {body}
      </Text>
    );
  }
  return (
    <TextInput
      multiline
      scrollEnabled={false}
      variant="reading"
      label={t('body.label')}
      placeholder={t(hasMemo ? 'body.memoPlaceholder' : 'body.placeholder')}
      autoFocus={isNew}
      value={body}
      onChangeText={text => isChangeAllowed(body, text) && draft.setBody(text)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 20 },
  footer: { paddingTop: 4 },
  input: { flexGrow: 1, flexShrink: 0, minHeight: 120 },
});
