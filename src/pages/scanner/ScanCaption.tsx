import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../feedback/useAnnouncement';
import type { ScanStatus } from './Viewfinder';

type Props = { status: ScanStatus };

export function ScanCaption({ status }: Props) {
  const { t } = useTranslation();
  const title = t(`scanner.status.${status}`);
  useAnnouncement(status === 'loading' ? title : undefined);

  return (
    <>
      <AppText role="heading" variant="subheading" isCentered>
        {title}
      </AppText>
      {status === 'ready' && (
        <AppText variant="footnote" isCentered>
          {t('scanner.formats')}
        </AppText>
      )}
    </>
  );
}
