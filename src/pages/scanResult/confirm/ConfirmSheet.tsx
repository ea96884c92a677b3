import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Chip } from '../../../components/Chip';
import { Repeat, Ticket, TickCircle } from '../../../components/icons';
import { IconTile } from '../../../components/IconTile';
import { PrimaryButton } from '../../../components/PrimaryButton';
import { SecondaryButton } from '../../../components/SecondaryButton';
import { getRedemptionStatus } from '../../../domain/redemptions';
import type { Entitlement } from '../../../domain/types';
import { playHaptic } from '../../../feedback/haptics';
import { showToast } from '../../../feedback/toast';
import { confirmationDismissed, type Confirmation } from '../../../redux/confirmationSlice';
import { useAppDispatch } from '../../../redux/hooks';
import { submitRedemption } from '../../../redux/redemptionThunks';
import { useBreakpoints } from '../../../theme/layout';
import { spacing } from '../../../theme/metrics';
import { useEntitlementText } from '../useEntitlementText';
import { BalancePreview } from './BalancePreview';
import { FailureNotice } from './FailureNotice';
import { RepeatWarning } from './RepeatWarning';

type Props = {
  confirmation: Confirmation;
  entitlement: Entitlement;
  customerLabel: string;
  isRepeatedTap: () => boolean;
};

export function ConfirmSheet({ confirmation, entitlement, customerLabel, isRepeatedTap }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isNarrow, isShort, hasLargeText } = useBreakpoints();
  const { formatName, formatBalance } = useEntitlementText();
  const { failure, isResumed, isSubmitting } = confirmation;
  const canSubmit = failure === null || failure.kind === 'unconfirmed';

  const dismissSheet = () => dispatch(confirmationDismissed());

  async function confirmRedemption() {
    // A repeated tap on Retry is safe, because it reuses the id.
    if (!failure && isRepeatedTap()) {
      return;
    }
    const response = await dispatch(submitRedemption());
    if (response && getRedemptionStatus(response) === 'redeemed') {
      playHaptic('success');
      showToast(
        'success',
        t('redemptions.status.redeemed'),
        `${formatName(response.entitlement)} · ${formatBalance(response.entitlement)}`,
      );
    }
  }

  const notice = failure ? (
    <FailureNotice failure={failure} />
  ) : (
    <RepeatWarning isResumed={isResumed} lastRedemption={entitlement.lastRedemption} />
  );

  const actions = (
    <>
      {canSubmit && (
        <PrimaryButton
          label={t(failure ? 'common.retry' : 'confirm.submit')}
          icon={failure ? Repeat : TickCircle}
          background={failure ? 'primaryButton' : 'success'}
          isBusy={isSubmitting}
          onPress={confirmRedemption}
        />
      )}
      <SecondaryButton
        label={t(canSubmit ? 'common.cancel' : 'common.close')}
        background="inputBackground"
        isDisabled={isSubmitting}
        onPress={dismissSheet}
      />
    </>
  );

  return (
    <BottomSheet
      title={t(canSubmit ? 'confirm.title' : 'confirm.failedTitle')}
      isDismissible={!isSubmitting}
      actions={actions}
      onDismiss={dismissSheet}
      onBackdropTap={() => !isRepeatedTap() && dismissSheet()}
    >
      {/* On a short screen the content can scroll, so the notice comes first. */}
      {isShort && notice}
      <View accessible style={hasLargeText ? styles.serviceColumn : styles.serviceRow}>
        {!isNarrow && <IconTile icon={Ticket} size="medium" />}
        <View style={!hasLargeText && styles.serviceTexts}>
          <AppText variant="subheading">{formatName(entitlement)}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {customerLabel}
          </AppText>
        </View>
        {canSubmit && <Chip label={t('confirm.quantity')} />}
      </View>
      {canSubmit && <BalancePreview remainingUses={entitlement.remainingUses} />}
      {!isShort && notice}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  serviceRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  serviceColumn: { alignItems: 'flex-start', gap: spacing.xs },
  serviceTexts: { flex: 1 },
});
