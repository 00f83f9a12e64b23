import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { MIN_TOUCH_SIZE, createStyleHook } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Draws `icon` if it has one, and `label` otherwise. */
export function HeaderButton({
  icon,
  label,
  color = 'accentStrong',
  onPress,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}
      {...props}
    >
      {icon ? (
        <Icon icon={icon} color={color} size={24} />
      ) : (
        <Text variant="barButton" color={color} numberOfLines={1}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

// The system's back button is labelled in the phone's language, not the app's.
export function BackButton() {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon={ChevronLeft}
      label={t('back')}
      onPress={navigation.goBack}
    />
  );
}

export function CloseButton() {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  return (
    <HeaderButton icon={X} label={t('close')} onPress={navigation.goBack} />
  );
}

const useStyles = createStyleHook(() => ({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
}));
