import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import {
  Button,
  HeaderButton,
  JournalIcon,
  Screen,
  ScreenHeader,
  Text,
  TextField,
} from '../../components/common';
import { ColorPicker } from '../../components/journals/ColorPicker';
import { IconPicker } from '../../components/journals/IconPicker';
import { MAX_JOURNAL_NAME_LENGTH } from '../../constants/limits';
import { useJournal, useJournalDeletion } from '../../hooks/useJournals';
import { createStyleHook } from '../../theme';
import { countCharacters } from '../../utils/text';
import { useJournalForm } from './useJournalForm';

export function JournalEditorScreen({ route }) {
  const styles = useStyles();
  const { t } = useTranslation('journals');
  const journal = useJournal(route.params?.journalId);
  const confirmJournalDeletion = useJournalDeletion();
  const {
    fields,
    nameError,
    nameInputRef,
    isSaving,
    updateFields,
    submitForm,
  } = useJournalForm(journal);

  return (
    <Screen>
      <ScreenHeader
        title={t(journal ? 'editJournal' : 'newJournal')}
        right={
          <HeaderButton
            label={t('common:save')}
            isDisabled={isSaving}
            onPress={submitForm}
          />
        }
      />
      <TextField
        ref={nameInputRef}
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        variant="heading"
        value={fields.name}
        onChangeText={name => updateFields({ name })}
        error={nameError}
        autoFocus={!journal}
        enterKeyHint="done"
        leading={<JournalIcon journal={fields} size={56} />}
        trailing={
          <Text variant="cell" color={nameError ? 'danger' : 'textSecondary'}>
            {countCharacters(fields.name)}/{MAX_JOURNAL_NAME_LENGTH}
          </Text>
        }
        frameStyle={styles.nameFrame}
      />
      <ColorPicker
        value={fields.color}
        onChange={color => updateFields({ color })}
      />
      <IconPicker
        value={fields.icon}
        onChange={icon => updateFields({ icon })}
      />
      {journal && (
        <Button
          icon={Trash2}
          label={t('deletion.confirm')}
          variant="plainDanger"
          onPress={() => confirmJournalDeletion(journal)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ radii, shadows, spacing }) => ({
  nameFrame: {
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
}));
