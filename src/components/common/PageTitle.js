import { Trans } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

export function PageTitle({ overline, title, subtitle, variant = 'display' }) {
  return (
    <View style={styles.block}>
      {overline && (
        <Text variant="overline" color="accentStrong">
          {overline}
        </Text>
      )}
      <Text role="heading" variant={variant}>
        {title}
      </Text>
      {subtitle && (
        <Text color="textSecondary" style={styles.subtitle}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

/** A translated title whose `<accent>` part takes the accent color. */
export function AccentTitle({ t, i18nKey, variant = 'display' }) {
  return (
    <Trans
      t={t}
      i18nKey={i18nKey}
      components={{ accent: <Text variant={variant} color="accent" /> }}
    />
  );
}

const styles = StyleSheet.create({
  block: { gap: 2 },
  subtitle: { marginTop: 6 },
});
