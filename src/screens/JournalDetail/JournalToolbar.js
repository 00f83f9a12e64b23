import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '../../components/common';
import { createStyleHook } from '../../theme';

export function JournalToolbar({ journal }) {
  const styles = useStyles();
  const { t } = useTranslation('journals');
  const navigation = useNavigation();
  const openScreen = name =>
    navigation.navigate(name, { journalId: journal.id });

  return (
    <View style={styles.toolbar}>
      <ToolbarButton
        icon={PenLine}
        label={t('type')}
        onPress={() => openScreen('EntryDetail')}
      />
      <IconButton
        icon={Mic}
        label={t('record')}
        variant="accent"
        size={64}
        onPress={() => openScreen('Recorder')}
      />
      <ToolbarButton
        icon={Sparkles}
        label={t('summarize')}
        isDisabled={journal.entryCount === 0}
        onPress={() => openScreen('Summarize')}
      />
    </View>
  );
}

function ToolbarButton({ icon, label, ...props }) {
  return (
    <Touchable style={useStyles().button} {...props}>
      <Icon icon={icon} color="text" size={24} />
      <Text variant="cell" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  toolbar: { flexDirection: 'row', gap: spacing.xs },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
