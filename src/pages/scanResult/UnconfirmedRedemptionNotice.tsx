import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CloudCross, Repeat } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { PrimaryButton } from '../../components/PrimaryButton';
import { useAppDispatch } from '../../redux/hooks';
import { resolvePendingRedemptions } from '../../redux/redemptionThunks';

/** Shown when the use that is missing may be this operator's own unconfirmed redemption. */
export function UnconfirmedRedemptionNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [checkStatus, setCheckStatus] = useState<'idle' | 'running' | 'completed'>('idle');

  async function checkRedemptions() {
    setCheckStatus('running');
    await dispatch(resolvePendingRedemptions());
    setCheckStatus('completed');
  }

  return (
    <>
      <Notice
        tone="warning"
        icon={CloudCross}
        title={t('unconfirmedNotice.title')}
        body={t(
          checkStatus === 'completed' ? 'unconfirmedNotice.checkedBody' : 'unconfirmedNotice.body',
        )}
      />
      <PrimaryButton
        label={t('unconfirmedNotice.check')}
        icon={Repeat}
        isBusy={checkStatus === 'running'}
        onPress={checkRedemptions}
      />
    </>
  );
}
