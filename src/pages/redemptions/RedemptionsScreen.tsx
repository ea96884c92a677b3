import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CloudCross, ReceiptText, Repeat } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { PrimaryButton } from '../../components/PrimaryButton';
import { RecordedRedemptionNotices } from '../../components/RecordedRedemptionNotices';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StatusMessage } from '../../components/StatusMessage';
import { getErrorMessage } from '../../i18n/messages';
import { useAppSelector } from '../../redux/hooks';
import { selectDateFormatter } from '../../redux/selectors';
import { useContentInsets } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { DayTotals } from './DayTotals';
import { RedemptionRow } from './RedemptionRow';
import { RedemptionsSkeleton } from './RedemptionsSkeleton';
import { useTodayRedemptions } from './useTodayRedemptions';

export function RedemptionsScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottomWithTabBar } = useContentInsets();
  const { formatToday } = useAppSelector(selectDateFormatter);
  const { redemptions, errorCode, isRefreshing, loadList, refreshList } = useTodayRedemptions();
  const errorMessage = errorCode && getErrorMessage(t, errorCode);

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshList}
      tintColor={colors.textSecondary}
      colors={[colors.brand]}
      progressBackgroundColor={colors.elevatedSurface}
    />
  );

  const header = (
    <>
      <View>
        <AppText role="heading" variant="title">
          {t('redemptions.title')}
        </AppText>
        <AppText color="textSecondary">{formatToday()}</AppText>
      </View>
      {redemptions && errorMessage && (
        <Notice
          tone="warning"
          icon={CloudCross}
          title={t('redemptions.refreshFailed')}
          body={errorMessage}
        />
      )}
    </>
  );

  return (
    <Screen>
      <RecordedRedemptionNotices />
      {redemptions?.length ? (
        <FlashList
          tabIndex={0}
          data={redemptions}
          keyExtractor={(redemption) => redemption.id}
          renderItem={({ item }) => <RedemptionRow redemption={item} />}
          ListHeaderComponent={
            <View style={styles.listHeader}>
              {header}
              <DayTotals redemptions={redemptions} />
            </View>
          }
          refreshControl={refreshControl}
          // The default keeps the scroll position, which hides a newly prepended row.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingHorizontal: spacing.screen,
            paddingBottom: bottomWithTabBar,
          }}
        />
      ) : (
        <ScrollContent bottomInset={bottomWithTabBar} refreshControl={refreshControl}>
          {header}
          {redemptions && (
            <StatusMessage
              icon={ReceiptText}
              title={t('redemptions.emptyTitle')}
              body={t('redemptions.emptyBody')}
            />
          )}
          {!redemptions && !errorMessage && <RedemptionsSkeleton />}
          {!redemptions && errorMessage && (
            <>
              <StatusMessage
                icon={CloudCross}
                tone="warning"
                title={t('redemptions.loadFailed')}
                body={errorMessage}
              />
              <PrimaryButton label={t('common.retry')} icon={Repeat} onPress={loadList} />
            </>
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.gap, paddingVertical: spacing.gap },
});
