import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Call, InfoCircle, MessageText1, Sms } from '../../components/icons';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import type { Operator } from '../../domain/types';
import { showToast } from '../../feedback/toast';

type Props = { organisation: Operator['organisation'] };

export function HelpCard({ organisation: { supportPhone, supportEmail } }: Props) {
  const { t } = useTranslation();

  // If the device has no app for the URL, the toast shows the number or address instead.
  function startCall(phone: string) {
    Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
      showToast('error', t('settings.callFailed'), phone),
    );
  }

  function composeEmail(email: string) {
    Linking.openURL(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`).catch(() =>
      showToast('error', t('settings.emailFailed'), email),
    );
  }

  return (
    <ListCard>
      {supportPhone ? (
        <ListRow icon={Call} label={t('settings.call')} onPress={() => startCall(supportPhone)} />
      ) : null}
      {supportEmail ? (
        <ListRow
          icon={Sms}
          label={t('settings.email')}
          onPress={() => composeEmail(supportEmail)}
        />
      ) : null}
      {!supportPhone && !supportEmail && (
        <ListRow icon={MessageText1} label={t('settings.askAdministrator')} />
      )}
      <ListRow
        icon={InfoCircle}
        label={t('settings.version')}
        value={Constants.expoConfig?.version}
      />
    </ListCard>
  );
}
