import Layers from 'lucide-react-native/icons/layers';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { ListGroup, RadioRow } from '../../components/common';
import { LOWER_LEVELS } from '../../services/summaries/periods';

export function SourcePicker({ plan, sourceType, onChange }) {
  const { t } = useTranslation('summaries');
  const lowerLevel = LOWER_LEVELS[plan.period.level];
  const { entries, summaries } = plan.sources;
  const getRowProps = type => ({
    isSelected: type === sourceType && plan.sources[type].count > 0,
    isDisabled: plan.sources[type].count === 0,
    onPress: () => onChange(type),
  });

  return (
    <ListGroup title={t('form.source')}>
      {lowerLevel && (
        <RadioRow
          icon={Layers}
          title={t(`group.${lowerLevel}`)}
          subtitle={t('summaryCount', { count: summaries.count })}
          {...getRowProps('summaries')}
        />
      )}
      <RadioRow
        icon={NotebookPen}
        title={t('form.entries')}
        subtitle={t('common:entryCount', { count: entries.count })}
        {...getRowProps('entries')}
      />
    </ListGroup>
  );
}
