import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Barcode, Calendar, Keyboard, Location, MessageText1 } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { SecondaryButton } from '../../components/SecondaryButton';
import type { LookupOutcome, LookupResponse } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { selectDateFormatter } from '../../redux/selectors';
import { useBreakpoints } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { getNextStep } from './nextStep';
import { OutcomeBanner } from './OutcomeBanner';
import { UnconfirmedRedemptionNotice } from './UnconfirmedRedemptionNotice';

type Props = { outcome: Exclude<LookupOutcome, 'VALID'>; code: string; response: LookupResponse };

export function InvalidResult({ outcome, code, response }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow, isShort } = useBreakpoints();
  const dates = useAppSelector(selectDateFormatter);
  const { usedAt, usedSite, expiresAt } = response;
  const { byEntitlementId, notices } = useAppSelector((state) => state.pendingRedemptions);
  const mayBeUnconfirmed = outcome === 'ALREADY_USED' && Object.keys(byEntitlementId).length > 0;
  // The notice of the redemption that used this ticket already states the next step.
  const hasNotice = notices.some(
    ({ createdAt }) => usedAt && Date.parse(createdAt) === Date.parse(usedAt),
  );
  const nextStep = hasNotice ? undefined : t(`result.nextStep.${getNextStep(response)}`);

  function formatUsedAt(timestamp: string): string {
    const day = dates.isToday(timestamp) ? t('result.today') : dates.formatSiteDate(timestamp);
    return `${day}, ${dates.formatSiteTime(timestamp)}`;
  }

  return (
    <ScrollContent bottomInset={spacing.xs}>
      <OutcomeBanner
        outcome={outcome}
        subtitle={t(`result.description.${outcome}`)}
        announcementSuffix={nextStep}
      />
      {mayBeUnconfirmed && <UnconfirmedRedemptionNotice />}
      <ListCard>
        {usedAt && (
          <ListRow
            variant="detail"
            icon={Calendar}
            label={t('result.usedAt')}
            value={formatUsedAt(usedAt)}
          />
        )}
        {usedSite !== null && (
          <ListRow variant="detail" icon={Location} label={t('result.usedSite')} value={usedSite} />
        )}
        {outcome === 'EXPIRED' && expiresAt && (
          <ListRow
            variant="detail"
            icon={Calendar}
            label={t('result.expiredOn')}
            value={dates.formatLastDay(expiresAt)}
          />
        )}
        {outcome === 'UNRECOGNISED' && (
          <ListRow
            variant="detail"
            icon={Barcode}
            label={t('result.code')}
            value={code}
            isSingleLine
          />
        )}
      </ListCard>
      {nextStep && (
        <Card accessible style={[styles.nextStep, isShort && styles.shortNextStep]}>
          {!isNarrow && <IconTile icon={MessageText1} />}
          <View style={styles.nextStepTexts}>
            <AppText variant="label" color="textSecondary">
              {t('result.nextStepLabel')}
            </AppText>
            <AppText variant="callout">{nextStep}</AppText>
          </View>
        </Card>
      )}
      {outcome === 'UNRECOGNISED' && (
        <View style={styles.manualEntry}>
          <SecondaryButton
            label={t('common.enterCodeManually')}
            icon={Keyboard}
            onPress={() => navigation.dispatch(StackActions.popTo('ManualEntry'))}
          />
        </View>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  nextStep: { flexDirection: 'row', gap: spacing.gap },
  shortNextStep: { paddingVertical: 10 },
  nextStepTexts: { flex: 1, gap: spacing.xxs },
  manualEntry: { marginTop: 'auto' },
});
