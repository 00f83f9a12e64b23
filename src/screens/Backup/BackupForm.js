import Archive from 'lucide-react-native/icons/archive';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AccentTitle,
  Button,
  Footnote,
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
      footerStyle={isNewCode && styles.switchFooter}
      footer={
        <>
          {isNewCode && (
            <SwitchRow
              title={t('code.confirm')}
              isOn={isCodeSaved}
              onChange={onCodeSavedChange}
            />
          )}
          {!isNewCode && lastBackupDate && (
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
      <Footnote icon={KeyRound}>{t('code.warning')}</Footnote>
      {!isNewCode && (
        <ListGroup>
          <ListRow
            icon={RefreshCw}
            title={t('code.replace')}
            subtitle={t('code.replaceHint')}
            hasChevron={false}
            onPress={onReplaceCode}
          />
        </ListGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ switchFooter: { gap: 0, paddingTop: 0 } });
