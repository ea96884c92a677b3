import { useTranslation } from 'react-i18next';

import { CloudCross } from '../../components/icons';
import { Notice } from '../../components/Notice';

export function OfflineBanner() {
  const { t } = useTranslation();

  return (
    <Notice
      tone="urgent"
      icon={CloudCross}
      title={t('scanner.offlineTitle')}
      body={t('scanner.offlineBody')}
    />
  );
}
