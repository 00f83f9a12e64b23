import { useTranslation } from 'react-i18next';
import { createStyleHook } from '../../theme';
import { Button } from './Button';
import { ListRow, RadioRow } from './ListRow';
import { ModalPanel } from './ModalPanel';
import { Overlay } from './Overlay';
import { Text } from './Text';

/**
 * Opened with `useOverlay().showActionSheet`. An action with `isSelected` is a
 * radio row, and a falsy action is skipped.
 */
export function ActionSheet({ title, actions, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation('common');
  return (
    <Overlay position="bottom" onDismiss={onClose}>
      <ModalPanel
        role="dialog"
        aria-label={title}
        contentStyle={styles.content}
      >
        {title && (
          <Text
            role="heading"
            variant="title"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        {actions.filter(Boolean).map((action, index) => {
          const Row = action.isSelected === undefined ? ListRow : RadioRow;
          return (
            <Row
              key={index}
              {...action}
              hasChevron={false}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          );
        })}
        <Button
          label={t('cancel')}
          variant="secondary"
          onPress={onClose}
          style={styles.cancel}
        />
      </ModalPanel>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  content: { padding: spacing.lg },
  title: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  cancel: { marginTop: spacing.md },
}));
