import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { SignOutArrow } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { PrimaryButton } from '../../components/PrimaryButton';
import { SecondaryButton } from '../../components/SecondaryButton';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { signOut } from '../../redux/sessionSlice';

/** A route of the root stack, so that it covers the tab bar. */
export function SignOutSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const pendingCount = useAppSelector(
    (state) => Object.keys(state.pendingRedemptions.byEntitlementId).length,
  );

  const dismissSheet = () => navigation.goBack();

  const actions = (
    <>
      <PrimaryButton
        label={t('signOut.submit')}
        icon={SignOutArrow}
        background="error"
        onPress={() => dispatch(signOut())}
      />
      <SecondaryButton
        label={t('common.cancel')}
        background="inputBackground"
        onPress={dismissSheet}
      />
    </>
  );

  return (
    <BottomSheet title={t('signOut.title')} actions={actions} onDismiss={dismissSheet}>
      <AppText color="textSecondary">{t('signOut.body')}</AppText>
      {pendingCount > 0 && (
        <Notice
          tone="warning"
          title={t('signOut.unconfirmedTitle', { count: pendingCount })}
          body={t('signOut.unconfirmedBody')}
        />
      )}
    </BottomSheet>
  );
}
