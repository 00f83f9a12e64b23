import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  IconButton,
  Screen,
  ScreenHeader,
  TextField,
} from '../../components/common';
import { useSearchPreload } from '../../hooks/useSearch';
import { createStyleHook, useTheme } from '../../theme';
import { JournalFilter } from './JournalFilter';
import { SearchResults } from './SearchResults';

const MAX_QUERY_LENGTH = 200;

export function SearchScreen() {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { t } = useTranslation('search');
  const [text, setText] = useState('');
  const [journalId, setJournalId] = useState(null);
  // The field repaints first; the results follow when there is time.
  const query = useDeferredValue(text.trim());
  useSearchPreload();

  return (
    <Screen isScrollable={false}>
      <ScreenHeader title={t('title')} />
      <View style={styles.field}>
        <TextField
          label={t('placeholder')}
          isLabelHidden
          placeholder={t(isLargeText ? 'title' : 'placeholder')}
          icon={Search}
          value={text}
          onChangeText={setText}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            text !== '' && (
              <IconButton
                icon={CircleX}
                label={t('clear')}
                color="textSecondary"
                onPress={() => setText('')}
                style={styles.clear}
              />
            )
          }
        />
      </View>
      <JournalFilter journalId={journalId} onChange={setJournalId} />
      <SearchResults
        query={query}
        journalId={journalId}
        onChangeJournal={setJournalId}
      />
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  field: { padding: spacing.lg, paddingBottom: spacing.sm },
  clear: { marginHorizontal: -spacing.md },
}));
