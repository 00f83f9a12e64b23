import Archive from 'lucide-react-native/icons/archive';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import {
  AccentTitle,
  Button,
  ListGroup,
  ListRow,
  PageTitle,
  Screen,
  SwitchRow,
  Text,
} from '../../components/common';
import { TaskError } from '../../components/transfer/TaskError';
import { useFormatter } from '../../hooks/useFormatter';
import { useLastBackupDate } from '../../hooks/useLastBackupDate';
import { RecoveryCodeCard } from './RecoveryCodeCard';

export function BackupForm({
  code,
  isNewCode,
  isCodeSaved,
  error,
  onCodeSavedChange,
  onReplaceCode,
  onSubmit,
}) {
  const { t } = useTranslation('backup');
  const { formatDate } = useFormatter();
  const lastBackupDate = useLastBackupDate();
  return (
    <Screen
      footer={
        <>
          {lastBackupDate && (
            <Text variant="caption" color="textSecondary" align="center">
              {t('lastBackup', { date: formatDate(lastBackupDate) })}
            </Text>
          )}
          <Button
            icon={Archive}
            label={t('create')}
            isDisabled={!isCodeSaved}
            onPress={onSubmit}
          />
        </>
      }
    >
      <TaskError error={error} />
      <PageTitle
        title={<AccentTitle t={t} i18nKey="heading" />}
        subtitle={t('subtitle')}
      />
      <RecoveryCodeCard code={code} isNew={isNewCode} />
      <ListGroup footnote={t('code.warning')}>
        {isNewCode ? (
          <SwitchRow
            icon={KeyRound}
            title={t('code.confirm')}
            isOn={isCodeSaved}
            onChange={onCodeSavedChange}
          />
        ) : (
          <ListRow
            icon={RefreshCw}
            title={t('code.replace')}
            subtitle={t('code.replaceHint')}
            hasChevron={false}
            onPress={onReplaceCode}
          />
        )}
      </ListGroup>
    </Screen>
  );
}
