import { useTranslation } from 'react-i18next';

import { getServiceName } from '../../domain/entitlements';
import type { Entitlement, LastRedemption } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { selectDateFormatter, selectLocale, selectOperator } from '../../redux/selectors';

type EntitlementText = {
  formatName: (entitlement: Entitlement) => string;
  formatBalance: (entitlement: Entitlement) => string;
  formatValidity: (entitlement: Entitlement) => string;
  formatLastRedemption: (redemption: LastRedemption) => string;
};

export function useEntitlementText(): EntitlementText {
  const { t } = useTranslation();
  const locale = useAppSelector(selectLocale);
  const operator = useAppSelector(selectOperator);
  const dates = useAppSelector(selectDateFormatter);

  return {
    formatName: (entitlement) => getServiceName(entitlement, locale),

    formatBalance({ kind, remainingUses: count }) {
      if (count === null) {
        return t('entitlement.unlimited');
      }
      return t(kind === 'one_time' ? 'entitlement.remaining' : 'entitlement.remainingInPeriod', {
        count,
      });
    },

    formatValidity({
      kind,
      rejectionCode,
      validFrom,
      validUntil,
      periodEnd,
      totalUses,
      remainingUses,
    }) {
      if (rejectionCode === 'NOT_YET_VALID') {
        return t('entitlement.validFrom', { date: dates.formatFirstDay(validFrom) });
      }
      if (rejectionCode === 'EXPIRED') {
        return t('entitlement.endedOn', { date: dates.formatLastDay(validUntil) });
      }
      if (kind === 'subscription') {
        return t('entitlement.periodEnds', { date: dates.formatLastDay(periodEnd ?? validUntil) });
      }
      if (remainingUses === 0 && totalUses !== null) {
        return t('entitlement.allRedeemed', { count: totalUses });
      }
      return t('entitlement.validUntil', { date: dates.formatLastDay(validUntil) });
    },

    formatLastRedemption({ createdAt, operatorId, siteName }) {
      const time = dates.formatSiteTime(createdAt);
      return operatorId === operator.id
        ? t('entitlement.redeemedByOperator', { time })
        : t('entitlement.redeemedAtSite', { time, site: siteName });
    },
  };
}
