import { useTranslation } from 'react-i18next';
import { PLAN_NAMES } from '../../services/billing/plans';
import { ListGroup, ListRow } from '../common';
import { LIMIT_NAMES, formatLimit } from './limitText';

/** The limits of one plan, for text sizes at which `PlanTable` does not fit. */
export function PlanLimitList({ account, plan }) {
  const { t } = useTranslation('paywall');
  const name = PLAN_NAMES[plan];
  return (
    <ListGroup
      title={plan === account.plan ? `${name} · ${t('current')}` : name}
    >
      {LIMIT_NAMES.map(limitName => (
        <ListRow
          key={limitName}
          title={t(`limits.${limitName}`)}
          value={formatLimit(t, account.limits[plan], limitName)}
        />
      ))}
    </ListGroup>
  );
}
