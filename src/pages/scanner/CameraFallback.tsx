import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Keyboard } from '../../components/icons';
import { RecordedRedemptionNotices } from '../../components/RecordedRedemptionNotices';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SecondaryButton } from '../../components/SecondaryButton';
import { useContentInsets } from '../../theme/layout';
import { OfflineBanner } from './OfflineBanner';

type Props = { isOffline: boolean; children: ReactNode; onEnterManually: () => void };

/** The layout of Scanner without a camera. Manual entry remains available. */
export function CameraFallback({ isOffline, children, onEnterManually }: Props) {
  const { t } = useTranslation();
  const insets = useContentInsets();

  return (
    <Screen>
      <RecordedRedemptionNotices />
      <ScrollContent bottomInset={insets.bottomWithTabBar}>
        {isOffline && <OfflineBanner />}
        {children}
        <SecondaryButton
          label={t('common.enterCodeManually')}
          icon={Keyboard}
          onPress={onEnterManually}
        />
      </ScrollContent>
    </Screen>
  );
}
