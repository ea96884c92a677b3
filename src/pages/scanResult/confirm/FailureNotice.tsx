import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { CloudCross, BackSquare } from '../../../components/icons';
import { Notice } from '../../../components/Notice';
import { playHaptic } from '../../../feedback/haptics';
import type { RedemptionFailure } from '../../../redux/confirmationSlice';

type Props = { failure: RedemptionFailure };

export function FailureNotice({ failure }: Props) {
  const { t } = useTranslation();

  // Each attempt creates a new `failure`, so a failed retry vibrates too.
  useEffect(() => playHaptic('error'), [failure]);

  switch (failure.kind) {
    case 'unconfirmed':
      return (
        <Notice
          tone="warning"
          icon={CloudCross}
          title={t(
            failure.errorCode === 'NETWORK' ? 'confirm.networkTitle' : 'confirm.serverTitle',
          )}
          body={t('confirm.retryBody')}
        />
      );
    case 'rejected':
      return (
        <Notice
          tone="error"
          title={t('confirm.rejectedTitle')}
          body={
            failure.rejectionCode
              ? t(`confirm.rejectionReason.${failure.rejectionCode}`)
              : undefined
          }
        />
      );
    case 'reversed':
      return (
        <Notice
          tone="warning"
          icon={BackSquare}
          title={t('redemptions.status.reversed')}
          body={t('confirm.reversedBody')}
        />
      );
    case 'refused':
      return (
        <Notice tone="error" title={t('confirm.refusedTitle')} body={t('confirm.refusedBody')} />
      );
  }
}
