import { AppText } from '../../components/AppText';
import {
  CalendarRemove,
  Clock,
  Pause,
  Unlimited,
  type IconComponent,
} from '../../components/icons';
import { ProgressRing } from '../../components/ProgressRing';
import { getUseLimit } from '../../domain/entitlements';
import type { Entitlement, RejectionCode } from '../../domain/types';
import { useTheme } from '../../theme/ThemeProvider';
import { tabularNumbers } from '../../theme/typography';

type Props = { entitlement: Entitlement };

const MAX_DISPLAYED_COUNT = 999;

const REJECTION_ICONS: Partial<Record<RejectionCode, IconComponent>> = {
  EXPIRED: CalendarRemove,
  NOT_YET_VALID: Clock,
  SUSPENDED: Pause,
};

function getProgress(entitlement: Entitlement): number {
  const useLimit = getUseLimit(entitlement);
  if (entitlement.rejectionCode) {
    return 0;
  }
  return entitlement.remainingUses === null || useLimit === null
    ? 1
    : entitlement.remainingUses / useLimit;
}

export function BalanceRing({ entitlement }: Props) {
  return (
    // FlashList recycles rows. The key prevents an animation from another entitlement's balance.
    <ProgressRing key={entitlement.id} progress={getProgress(entitlement)}>
      <RingLabel entitlement={entitlement} />
    </ProgressRing>
  );
}

function RingLabel({ entitlement: { rejectionCode, remainingUses } }: Props) {
  const { colors } = useTheme();
  const RejectionIcon = rejectionCode && REJECTION_ICONS[rejectionCode];

  if (RejectionIcon) {
    return <RejectionIcon size={20} variant="Bold" color={colors.textSecondary} />;
  }
  if (remainingUses === null) {
    return <Unlimited size={24} color={colors.text} />;
  }
  const isCapped = remainingUses > MAX_DISPLAYED_COUNT;
  return (
    <AppText
      variant={remainingUses >= 100 ? 'chip' : 'subheading'}
      color={rejectionCode ? 'textSecondary' : 'text'}
      allowFontScaling={false}
      style={tabularNumbers}
    >
      {isCapped ? `${MAX_DISPLAYED_COUNT}+` : remainingUses}
    </AppText>
  );
}
