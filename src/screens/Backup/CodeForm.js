import FileLock from 'lucide-react-native/icons/file-lock';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListGroup,
  ListRow,
  Screen,
  TextField,
} from '../../components/common';
import { TaskError } from '../../components/transfer/TaskError';
import { useErrorText } from '../../hooks/useErrorText';
import { createStyleHook } from '../../theme';

/** Asks for the recovery code of the picked file. `restore` is from `useRestore`. */
export function CodeForm({ restore }) {
  const { t } = useTranslation('backup');
  const styles = useStyles();
  const getErrorText = useErrorText('transfer');
  return (
    <Screen
      footer={
        <Button
          label={t('restore.verify')}
          isDisabled={restore.code.trim() === ''}
          onPress={restore.startVerification}
        />
      }
    >
      <TaskError error={restore.picker.error} />
      <ListGroup>
        <ListRow
          icon={FileLock}
          title={restore.file.name}
          subtitle={t('restore.changeFile')}
          onPress={restore.picker.pickFile}
        />
      </ListGroup>
      <TextField
        label={t('code.label')}
        hint={t('restore.codeHint')}
        error={restore.codeError && getErrorText(restore.codeError)}
        value={restore.code}
        onChangeText={restore.changeCode}
        onSubmitEditing={restore.startVerification}
        frameStyle={styles.frame}
        autoFocus
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="go"
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
      />
    </Screen>
  );
}

const useStyles = createStyleHook(({ isLargeText, spacing, typography }) => ({
  frame: {
    minHeight:
      (isLargeText ? 4 : 2) * typography.reading.lineHeight + spacing.xxl,
    paddingVertical: spacing.md,
  },
}));
