import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Flash, Keyboard, Location, Repeat } from '../../components/icons';
import { LookupErrorNotice } from '../../components/LookupErrorNotice';
import { PrimaryButton } from '../../components/PrimaryButton';
import { RecordedRedemptionNotices } from '../../components/RecordedRedemptionNotices';
import { ScalePressable } from '../../components/ScalePressable';
import type { ApiErrorCode } from '../../domain/errors';
import { useAppSelector } from '../../redux/hooks';
import { selectOperator } from '../../redux/selectors';
import { cameraColors } from '../../theme/colors';
import { useBreakpoints, useContentInsets } from '../../theme/layout';
import { contentColumn, radius, sizes, spacing } from '../../theme/metrics';
import { OfflineBanner } from './OfflineBanner';
import { ScanCaption } from './ScanCaption';
import { Viewfinder, type ScanStatus } from './Viewfinder';

type Props = {
  isOffline: boolean;
  isLoading: boolean;
  errorCode: ApiErrorCode | null;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onRetry: () => void;
  onEnterManually: () => void;
};

// The area above the viewfinder has room for a banner, so that showing one does not move it.
const HEADER_HEIGHT_FRACTION = 0.21;

export function CameraOverlay({
  isOffline,
  isLoading,
  errorCode,
  isTorchOn,
  onToggleTorch,
  onRetry,
  onEnterManually,
}: Props) {
  const { t } = useTranslation();
  const { site } = useAppSelector(selectOperator);
  const hasNotices = useAppSelector((state) => state.pendingRedemptions.notices.length > 0);
  const { height } = useWindowDimensions();
  const { isShort } = useBreakpoints();
  const { top: statusBarHeight } = useSafeAreaInsets();
  const { bottomWithTabBar } = useContentInsets();

  const idleStatus: ScanStatus = isOffline ? 'offline' : 'ready';
  const status = isLoading ? 'loading' : idleStatus;
  const hasLookupError = errorCode !== null && !isOffline;
  const hasBanner = isOffline || hasLookupError || hasNotices;

  return (
    <>
      <View style={[styles.scrim, { height: statusBarHeight }]} />
      <ScrollView bounces={false} overScrollMode="never" contentContainerStyle={styles.content}>
        <View
          style={[
            styles.scrim,
            styles.header,
            !isShort && { minHeight: height * HEADER_HEIGHT_FRACTION },
          ]}
        >
          <View style={contentColumn}>
            <View style={[styles.headerRow, styles.toolbar]}>
              <View style={[styles.control, styles.pill]}>
                <View>
                  <Location size={18} variant="Bold" color={cameraColors.foreground} />
                </View>
                <AppText variant="bodyStrong" numberOfLines={2}>
                  {site.name}
                </AppText>
              </View>
              <IconButton
                label={t('scanner.torch')}
                icon={Flash}
                variant={isTorchOn ? 'Bold' : 'Linear'}
                color={isTorchOn ? 'background' : 'text'}
                isChecked={isTorchOn}
                style={[styles.control, isTorchOn && styles.activeControl]}
                onPress={onToggleTorch}
              />
            </View>
            <RecordedRedemptionNotices />
            <View style={styles.headerRow}>
              {isOffline && <OfflineBanner />}
              {hasLookupError && <LookupErrorNotice tone="urgent" errorCode={errorCode} />}
            </View>
          </View>
        </View>

        <Viewfinder status={status} isCollapsed={isShort && hasBanner} />

        <View style={[styles.scrim, styles.footer, { paddingBottom: bottomWithTabBar }]}>
          <View style={styles.caption}>
            {hasLookupError && (
              <PrimaryButton label={t('common.retry')} icon={Repeat} onPress={onRetry} />
            )}
            {!hasLookupError && !(isShort && hasNotices) && <ScanCaption status={status} />}
          </View>
          <View style={[styles.manualEntry, isLoading && styles.disabled]}>
            <ScalePressable
              disabled={isLoading}
              onPress={onEnterManually}
              style={[styles.control, styles.pill, styles.manualEntryButton]}
            >
              <View>
                <Keyboard size={22} color={cameraColors.foreground} />
              </View>
              <AppText variant="callout">{t('common.enterCodeManually')}</AppText>
            </ScalePressable>
          </View>
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  scrim: { backgroundColor: cameraColors.scrim },
  header: { paddingBottom: spacing.gap },
  headerRow: { paddingHorizontal: spacing.screen, paddingTop: spacing.gap },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.gap },
  control: {
    backgroundColor: cameraColors.control,
    borderColor: cameraColors.controlBorder,
    borderWidth: 1,
  },
  activeControl: { backgroundColor: cameraColors.foreground },
  pill: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
  },
  footer: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.gap },
  caption: { ...contentColumn, paddingHorizontal: spacing.screen, paddingTop: spacing.screen },
  manualEntry: { alignItems: 'center', paddingHorizontal: spacing.screen },
  manualEntryButton: { minHeight: 52, paddingHorizontal: spacing.screen },
  disabled: { opacity: 0.4 },
});
