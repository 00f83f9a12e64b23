import { StyleSheet, View } from 'react-native';
import { Banner, PillButton, Text } from '../common';
import { useMemoNotice } from './useMemoNotice';

export function MemoBanner({ entry }) {
  return <Banner {...useMemoNotice(entry)} />;
}

/** The quieter form of `MemoBanner`, for a card in a list. */
export function MemoCaption({ entry }) {
  const { title, message, action } = useMemoNotice(entry);
  return (
    <View role="alert" style={styles.caption}>
      <Text variant="captionStrong">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {message}
      </Text>
      {action && <PillButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { alignItems: 'flex-start', gap: 2 },
  action: { marginTop: 4, marginBottom: -4 },
});
