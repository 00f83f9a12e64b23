import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { Button, Footnote, PageTitle, Screen } from '../common';
import { LinkSteps } from '../link/LinkSteps';
import { TaskError } from './TaskError';

/** The first screen of a restore or an import. `picker` is from `usePickedFile`. */
export function FilePrompt({
  title,
  subtitle,
  steps,
  footnote,
  error,
  picker,
}) {
  const { t } = useTranslation('transfer');
  return (
    <Screen
      footer={
        <Button
          icon={FolderOpen}
          label={t('chooseFile')}
          isLoading={picker.isPicking}
          onPress={picker.pickFile}
        />
      }
    >
      <TaskError error={picker.error ?? error} />
      <PageTitle title={title} subtitle={subtitle} />
      <LinkSteps steps={steps} />
      <Footnote icon={footnote.icon}>{footnote.text}</Footnote>
    </Screen>
  );
}
