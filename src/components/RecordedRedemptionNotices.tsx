import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { getServiceName } from '../domain/entitlements';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { noticeDismissed } from '../redux/pendingRedemptionsSlice';
import { selectDateFormatter, selectLocale } from '../redux/selectors';
import { spacing } from '../theme/metrics';
import { IconButton } from './IconButton';
import { CloseCircle, InfoCircle } from './icons';
import { Notice } from './Notice';

const MAX_HEIGHT_FRACTION = 0.4;

/** Reports each unconfirmed redemption that the server had recorded, until it is dismissed. */
export function RecordedRedemptionNotices() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const redemptions = useAppSelector((state) => state.pendingRedemptions.notices);
  const locale = useAppSelector(selectLocale);
  const { formatSiteTime } = useAppSelector(selectDateFormatter);
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();

  if (!isFocused || redemptions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.list, { maxHeight: height * MAX_HEIGHT_FRACTION }]}
      contentContainerStyle={styles.content}
    >
      {redemptions.map((redemption) => (
        <Notice
          key={redemption.id}
          tone="urgent"
          icon={InfoCircle}
          title={t('recordedNotice.title', {
            service: getServiceName(redemption, locale),
            label: redemption.customerLabel,
            time: formatSiteTime(redemption.createdAt),
          })}
          body={t('recordedNotice.body')}
          action={
            <IconButton
              label={t('common.dismiss')}
              icon={CloseCircle}
              color="urgent"
              style={styles.dismissButton}
              onPress={() => dispatch(noticeDismissed(redemption.id))}
            />
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginTop: spacing.gap },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  dismissButton: { marginLeft: -spacing.card },
});
