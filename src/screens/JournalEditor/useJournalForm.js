import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { JOURNAL_COLORS, JOURNAL_ICONS } from '../../constants/journalStyles';
import { useOverlay } from '../../context/OverlayContext';
import { useAdapters, useServices } from '../../context/ServicesContext';
import { useActionMutation } from '../../hooks/useActionMutation';
import { useErrorText } from '../../hooks/useErrorText';
import { journalFieldsSchema } from '../../services/journals/journalFieldsSchema';

const DEFAULT_FIELDS = {
  name: '',
  icon: JOURNAL_ICONS[0],
  color: JOURNAL_COLORS.blue,
};

/** The fields of a new journal, or of `journal`. Closing with unsaved changes asks first. */
export function useJournalForm(journal) {
  const { t } = useTranslation('journals');
  const navigation = useNavigation();
  const { journals } = useServices();
  const { haptics } = useAdapters();
  const { confirmAction } = useOverlay();
  const getErrorText = useErrorText();
  const nameInputRef = useRef(null);
  const [changes, setChanges] = useState({});
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { name, icon, color } = journal ?? DEFAULT_FIELDS;
  const savedFields = { name, icon, color };
  const fields = { ...savedFields, ...changes };
  const isDirty = Object.keys(changes).some(
    key => changes[key] !== savedFields[key],
  );
  const validation = journalFieldsSchema.safeParse(fields);

  const save = useActionMutation({
    mutationFn: values =>
      journal
        ? journals.updateJournal(journal.id, values)
        : journals.createJournal(values),
    onSuccess: () => haptics.playSuccess(),
  });

  usePreventRemove(isDirty && !save.isSuccess, async ({ data }) => {
    const isClosing = ['GO_BACK', 'POP'].includes(data.action.type);
    const canLeave =
      !isClosing ||
      (await confirmAction({
        title: t('editor.discardTitle'),
        confirmLabel: t('editor.discard'),
        cancelLabel: t('editor.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (save.isSuccess) {
      navigation.popTo('Journals');
    }
  }, [save.isSuccess, navigation]);

  function getNameError() {
    const code = validation.error?.issues[0].message;
    const isPremature = code === 'journal_name_empty' && !isSubmitted;
    return code && !isPremature ? getErrorText({ code }) : undefined;
  }

  function submitForm() {
    setIsSubmitted(true);
    if (validation.success) {
      save.mutate(validation.data);
    } else {
      nameInputRef.current.focus();
    }
  }

  return {
    fields,
    nameError: getNameError(),
    nameInputRef,
    isSaving: save.isPending || save.isSuccess,
    updateFields: values => setChanges(current => ({ ...current, ...values })),
    submitForm,
  };
}
