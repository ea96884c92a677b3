import { useTranslation } from 'react-i18next';

import { Clock, CloudCross } from '../../../components/icons';
import { Notice } from '../../../components/Notice';
import { isRecentRedemption } from '../../../domain/redemptions';
import type { LastRedemption } from '../../../domain/types';
import { useEntitlementText } from '../useEntitlementText';

type Props = { isResumed: boolean; lastRedemption: LastRedemption | null };

/** Warns that the entitlement has an unconfirmed attempt or a recent redemption. */
export function RepeatWarning({ isResumed, lastRedemption }: Props) {
  const { t } = useTranslation();
  const { formatLastRedemption } = useEntitlementText();

  return (
    <>
      {lastRedemption && isRecentRedemption(lastRedemption) && (
        <Notice
          tone="warning"
          icon={Clock}
          title={formatLastRedemption(lastRedemption)}
          body={t('confirm.recentBody')}
        />
      )}
      {isResumed && (
        <Notice
          tone="warning"
          icon={CloudCross}
          title={t('entitlement.unconfirmed')}
          body={t('confirm.resumedBody')}
        />
      )}
    </>
  );
}
