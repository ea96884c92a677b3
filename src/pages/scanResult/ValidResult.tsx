import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Ticket } from '../../components/icons';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StatusMessage } from '../../components/StatusMessage';
import {
  countRedeemable,
  ENTITLEMENT_KINDS,
  getInitialKind,
  isRedeemable,
} from '../../domain/entitlements';
import type { LookupResponse } from '../../domain/types';
import { hideToast } from '../../feedback/toast';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { openConfirmation } from '../../redux/redemptionThunks';
import { spacing } from '../../theme/metrics';
import { EntitlementCard } from './EntitlementCard';
import { getNextStep } from './nextStep';
import { NothingToRedeemCard } from './NothingToRedeemCard';
import { OutcomeBanner } from './OutcomeBanner';
import { UnconfirmedRedemptionNotice } from './UnconfirmedRedemptionNotice';

type Props = { customerLabel: string; response: LookupResponse; isRepeatedTap: () => boolean };

export function ValidResult({ customerLabel, response, isRepeatedTap }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { entitlements, ticketEntitlementId } = response;
  const [selectedKind, setSelectedKind] = useState(getInitialKind(entitlements));
  const { byEntitlementId, notices } = useAppSelector((state) => state.pendingRedemptions);
  // A disabled card offers no retry for its unconfirmed redemption.
  const needsCheck = entitlements.some(
    (entitlement) => entitlement.id in byEntitlementId && !isRedeemable(entitlement),
  );
  const hasNotice = entitlements.some(({ id }) =>
    notices.some(({ entitlementId }) => entitlementId === id),
  );
  // Fixed at the lookup: redeeming the last use is a success, and must not raise this warning.
  const [hadNothingToRedeem] = useState(
    !entitlements.some(isRedeemable) && !needsCheck && !hasNotice,
  );
  const hasEntitlements = entitlements.length > 0;
  const visibleEntitlements = entitlements.filter(({ kind }) => kind === selectedKind);

  function selectEntitlement(entitlementId: string) {
    if (isRepeatedTap()) {
      return;
    }
    hideToast();
    dispatch(openConfirmation(entitlementId));
  }

  const header = (
    <View style={styles.header}>
      <OutcomeBanner
        outcome="VALID"
        subtitle={customerLabel}
        announcementSuffix={hadNothingToRedeem ? t('result.nothingToRedeem') : undefined}
        hapticOverride={hadNothingToRedeem ? 'warning' : undefined}
      />
      {hadNothingToRedeem && (
        <NothingToRedeemCard nextStep={t(`result.nextStep.${getNextStep(response)}`)} />
      )}
      {needsCheck && <UnconfirmedRedemptionNotice />}
      {hasEntitlements && (
        <SegmentedControl
          role="tablist"
          label={t('result.kindLabel')}
          segments={ENTITLEMENT_KINDS.map((kind) => ({
            value: kind,
            label: t(`result.kind.${kind}`),
            count: countRedeemable(entitlements, kind),
          }))}
          value={selectedKind}
          onChange={setSelectedKind}
        />
      )}
      {visibleEntitlements.length > 0 && !hadNothingToRedeem && (
        <AppText variant="captionStrong" color="textSecondary" style={styles.hint}>
          {t(
            visibleEntitlements.some(isRedeemable) ? 'result.selectHint' : 'result.unavailableHint',
          )}
        </AppText>
      )}
    </View>
  );

  return (
    <FlashList
      data={visibleEntitlements}
      keyExtractor={(entitlement) => entitlement.id}
      renderItem={({ item: entitlement }) => (
        <EntitlementCard
          entitlement={entitlement}
          isScannedTicket={entitlement.id === ticketEntitlementId}
          onPress={() => selectEntitlement(entitlement.id)}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        hasEntitlements ? (
          <StatusMessage
            icon={Ticket}
            title={t(`result.emptyTitle.${selectedKind}`)}
            body={t('result.emptyBody')}
          />
        ) : null
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
  header: { gap: spacing.gap, paddingVertical: spacing.gap },
  hint: { paddingHorizontal: spacing.xs },
});
