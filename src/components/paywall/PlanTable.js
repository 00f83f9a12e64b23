import Check from 'lucide-react-native/icons/check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { PLANS, PLAN_NAMES } from '../../services/billing/plans';
import { createStyleHook } from '../../theme';
import { Card, Icon, Text } from '../common';
import { LIMIT_NAMES, formatLimit } from './limitText';

const VALUE_ICONS = new Map([
  [null, InfinityIcon],
  [true, Check],
  [false, Minus],
]);

const COLUMN_WIDTH = '20.5%';

/** Compares the limits of all plans. A tap on a column selects its plan. */
export function PlanTable({
  account,
  selectedPlan,
  emphasizedLimitName,
  onSelectPlan,
}) {
  const styles = useStyles();
  const { t } = useTranslation('paywall');
  const getColor = plan => (plan === selectedPlan ? 'accentStrong' : 'text');

  function describeRow(limitName) {
    const cells = PLANS.map(
      plan =>
        `${PLAN_NAMES[plan]}: ${formatLimit(t, account.limits[plan], limitName)}`,
    );
    return `${t(`limits.${limitName}`)}. ${cells.join(', ')}`;
  }

  return (
    <Card style={styles.card}>
      <View>
        {/* VoiceOver selects a plan with the picker below the table. */}
        <View aria-hidden style={styles.columns}>
          {PLANS.map(plan => (
            <Pressable
              key={plan}
              focusable={false}
              onPress={() => onSelectPlan(plan)}
              style={[styles.column, plan === selectedPlan && styles.selected]}
            />
          ))}
        </View>
        <View pointerEvents="none">
          <View style={[styles.row, styles.headerRow]}>
            {PLANS.map(plan => (
              <View key={plan} accessible style={styles.cell}>
                <Text variant="cell" color={getColor(plan)}>
                  {PLAN_NAMES[plan]}
                </Text>
                {plan === account.plan && (
                  <Text variant="caption" color="textSecondary">
                    {t('current')}
                  </Text>
                )}
              </View>
            ))}
          </View>
          {LIMIT_NAMES.map(limitName => (
            <View
              key={limitName}
              accessible
              aria-label={describeRow(limitName)}
              style={[styles.row, styles.limitRow]}
            >
              <Text
                variant={
                  limitName === emphasizedLimitName
                    ? 'captionStrong'
                    : 'caption'
                }
                style={styles.label}
              >
                {t(`limits.${limitName}`)}
              </Text>
              {PLANS.map(plan => (
                <LimitCell
                  key={plan}
                  planLimits={account.limits[plan]}
                  limitName={limitName}
                  color={getColor(plan)}
                />
              ))}
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

function LimitCell({ planLimits, limitName, color }) {
  const styles = useStyles();
  const { t } = useTranslation('paywall');
  const value = planLimits[limitName];
  return (
    <View style={styles.cell}>
      {VALUE_ICONS.has(value) ? (
        <Icon
          icon={VALUE_ICONS.get(value)}
          color={value === false ? 'textSecondary' : color}
          size={value === false ? 14 : 18}
          strokeWidth={2.5}
        />
      ) : (
        <Text variant="cell" color={color} align="center">
          {formatLimit(t, planLimits, limitName)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  card: { padding: 6, paddingLeft: spacing.md },
  columns: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    justifyContent: 'flex-end',
  },
  column: { width: COLUMN_WIDTH, borderRadius: radii.button },
  selected: { backgroundColor: colors.accentTint },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.xs,
  },
  headerRow: { alignItems: 'flex-start', paddingTop: spacing.sm },
  limitRow: { borderTopWidth: 1, borderTopColor: colors.border },
  label: { flex: 1 },
  cell: { width: COLUMN_WIDTH, alignItems: 'center' },
}));
