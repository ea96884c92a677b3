import { useTranslation } from 'react-i18next';

import type { ApiErrorCode } from '../domain/errors';
import { getErrorMessage } from '../i18n/messages';
import { CloudCross } from './icons';
import { Notice } from './Notice';

type Props = { errorCode: ApiErrorCode };

export function LookupErrorNotice({ errorCode }: Props) {
  const { t } = useTranslation();

  return (
    <Notice
      tone="warning"
      icon={CloudCross}
      title={t('scanner.lookupFailed')}
      body={getErrorMessage(t, errorCode)}
    />
  );
}
