import { useTranslation } from 'react-i18next';

import type { ApiErrorCode } from '../domain/errors';
import { getErrorMessage } from '../i18n/messages';
import type { Tone } from '../theme/colors';
import { CloudCross } from './icons';
import { Notice } from './Notice';

type Props = { tone: Tone; errorCode: ApiErrorCode };

export function LookupErrorNotice({ tone, errorCode }: Props) {
  const { t } = useTranslation();

  return (
    <Notice
      tone={tone}
      icon={CloudCross}
      title={t('scanner.lookupFailed')}
      body={getErrorMessage(t, errorCode)}
    />
  );
}
