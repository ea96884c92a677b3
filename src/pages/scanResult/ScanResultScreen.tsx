import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Scan } from '../../components/icons';
import { PrimaryButton } from '../../components/PrimaryButton';
import { RecordedRedemptionNotices } from '../../components/RecordedRedemptionNotices';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { hideToast } from '../../feedback/toast';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { findEntitlement, lookupCleared } from '../../redux/lookupSlice';
import { outcomeColors } from '../../theme/colors';
import { useContentInsets } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { ConfirmSheet } from './confirm/ConfirmSheet';
import { InvalidResult } from './InvalidResult';
import { useRepeatedTapDetection } from './useRepeatedTapDetection';
import { ValidResult } from './ValidResult';

export function ScanResultScreen() {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const insets = useContentInsets();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const lookup = useAppSelector((state) => state.lookup);
  const confirmation = useAppSelector((state) => state.confirmation);
  const { recordTouch, isRepeatedTap } = useRepeatedTapDetection();
  const isSheetOpen = confirmation !== null;

  // Every way of leaving this screen unmounts it.
  useEffect(
    () => () => {
      dispatch(lookupCleared());
      hideToast();
    },
    [dispatch],
  );

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isSheetOpen });
  }, [navigation, isSheetOpen]);

  if (!lookup) {
    return null;
  }
  const { code, response } = lookup;
  const customerLabel =
    response.customer && t('common.customer', { label: response.customer.label });
  const selectedEntitlement =
    confirmation && findEntitlement(lookup, confirmation.request.entitlementId);

  return (
    <View style={styles.root} onStartShouldSetResponderCapture={recordTouch}>
      <Screen
        tintColor={outcomeColors[response.outcome].backgroundTint[scheme]}
        isCovered={isSheetOpen}
      >
        <StackHeader title={t('result.title')} />
        <RecordedRedemptionNotices />
        {response.outcome !== 'VALID' && (
          <InvalidResult outcome={response.outcome} code={code} response={response} />
        )}
        {customerLabel && (
          <ValidResult
            customerLabel={customerLabel}
            isRepeatedTap={isRepeatedTap}
            response={response}
          />
        )}
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          <PrimaryButton
            label={t('result.scanNext')}
            icon={Scan}
            onPress={() => navigation.dispatch(StackActions.popTo('Main'))}
          />
        </View>
      </Screen>
      {selectedEntitlement && customerLabel && (
        <ConfirmSheet
          confirmation={confirmation}
          entitlement={selectedEntitlement}
          customerLabel={customerLabel}
          isRepeatedTap={isRepeatedTap}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});
