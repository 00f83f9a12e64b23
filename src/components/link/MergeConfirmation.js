import BookCopy from 'lucide-react-native/icons/book-copy';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Merge from 'lucide-react-native/icons/merge';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { createStyleHook } from '../../theme';
import { EmptyState, IconSquare, ListGroup, ListRow } from '../common';

const CONSEQUENCE_ICONS = {
  hasJournals: BookCopy,
  hasPaidPlan: CreditCard,
  hasOtherDevices: Smartphone,
};

/** On a shorter screen the icon would push a consequence out of view. */
const MIN_HEIGHT_FOR_ICON = 700;

/** Lists what joining the other account means for this one. */
export function MergeConfirmation({ merge }) {
  const styles = useStyles();
  const { t } = useTranslation('link');
  const { height, fontScale } = useWindowDimensions();
  const hasRoomForIcon = height / fontScale >= MIN_HEIGHT_FOR_ICON;
  return (
    <EmptyState icon={hasRoomForIcon ? Merge : null} title={t('merge.title')}>
      <ListGroup style={styles.list}>
        <ListRow
          leading={<IconSquare icon={ShieldAlert} tone="warning" />}
          title={t('merge.warning')}
        />
        {Object.entries(CONSEQUENCE_ICONS)
          .filter(([name]) => merge[name])
          .map(([name, icon]) => (
            <ListRow key={name} icon={icon} title={t(`merge.${name}`)} />
          ))}
      </ListGroup>
    </EmptyState>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  list: {
    alignSelf: 'stretch',
    marginTop: spacing.sm,
    marginHorizontal: -spacing.sm,
  },
}));
