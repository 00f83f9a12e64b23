import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import {
  Button,
  Footnote,
  ListGroup,
  ListRow,
  PageTitle,
  Screen,
  Text,
} from '../common';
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
  const styles = useStyles();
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
      <ListGroup>
        {steps.map((step, index) => (
          <ListRow
            key={step}
            title={step}
            leading={
              <View style={styles.number}>
                <Text variant="cell" color="accentStrong">
                  {index + 1}
                </Text>
              </View>
            }
          />
        ))}
      </ListGroup>
      <Footnote icon={footnote.icon}>{footnote.text}</Footnote>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
}));
