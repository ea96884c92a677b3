import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { useContentInsets } from '../theme/layout';
import { Danger, Repeat } from './icons';
import { PrimaryButton } from './PrimaryButton';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { StatusMessage } from './StatusMessage';

export function RenderErrorFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const insets = useContentInsets();

  return (
    <Screen>
      <ScrollContent bottomInset={insets.bottom}>
        <StatusMessage
          icon={Danger}
          tone="error"
          title={t('renderError.title')}
          body={t('renderError.body')}
        />
        <PrimaryButton
          label={t('common.retry')}
          icon={Repeat}
          onPress={() => resetErrorBoundary()}
        />
      </ScrollContent>
    </Screen>
  );
}
