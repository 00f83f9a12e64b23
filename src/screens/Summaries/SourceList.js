import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconSquare,
  ListGroup,
  ListRow,
} from '../../components/common';
import { SummaryRow } from '../../components/summaries/SummaryRow';
import { useFormatter } from '../../hooks/useFormatter';
import { LOWER_LEVELS } from '../../services/summaries/periods';

const PAGE_SIZE = 30;

/** What `summary` was built from. Each source opens on a tap. */
export function SourceList({ summary }) {
  const { t } = useTranslation('summaries');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { sources, sourceIds, deletedSourceCount } = summary;
  const usesSummaries = summary.sourceType === 'summaries';
  const sourceName = usesSummaries
    ? LOWER_LEVELS[summary.period.level]
    : 'entries';

  return (
    <ListGroup
      title={t(`builtFrom.${sourceName}`, { count: sourceIds.length })}
    >
      {sources
        .slice(0, visibleCount)
        .map(source =>
          usesSummaries ? (
            <SummaryRow key={source.id} summary={source} lineCount={1} />
          ) : (
            <EntrySourceRow key={source.id} entry={source} />
          ),
        )}
      {sources.length > visibleCount && (
        <Button
          variant="plain"
          label={t('detail.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {deletedSourceCount > 0 && (
        <ListRow
          leading={<IconSquare icon={FileX} tone="neutral" />}
          title={t('detail.deletedSources', { count: deletedSourceCount })}
        />
      )}
    </ListGroup>
  );
}

function EntrySourceRow({ entry }) {
  const { t } = useTranslation('entries');
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatter();
  const dateText = formatDate(entry.localDate, 'weekdayShort');
  return (
    <ListRow
      icon={entry.kind === 'voice' ? Mic : PenLine}
      title={`${dateText} · ${formatTime(entry.createdAt, entry.utcOffsetMinutes)}`}
      subtitle={
        entry.isUnreadable ? t('unreadable.preview') : entry.previewText
      }
      subtitleLineCount={1}
      onPress={() => navigation.push('EntryDetail', { entryId: entry.id })}
    />
  );
}
