import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Eye, EyeSlash, Lock, SignInArrow, User } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { PrimaryButton } from '../../components/PrimaryButton';
import { TextField } from '../../components/TextField';
import type { Credentials } from '../../domain/types';
import { playHaptic } from '../../feedback/haptics';
import { getErrorMessage, getValidationMessage } from '../../i18n/messages';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { signIn } from '../../redux/sessionSlice';
import { spacing } from '../../theme/metrics';
import { signInSchema } from './signInSchema';

export function SignInForm() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const errorCode = useAppSelector((state) => state.session.errorCode);
  const passwordInputRef = useRef<TextInput>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  const form = useFormik<Credentials>({
    initialValues: { login: '', password: '' },
    validationSchema: signInSchema,
    async onSubmit({ login, password }) {
      Keyboard.dismiss();
      const action = await dispatch(signIn({ login: login.trim(), password }));
      if (signIn.rejected.match(action)) {
        playHaptic('error');
      }
    },
  });

  const getFieldProps = (name: keyof Credentials) => ({
    label: t(`signIn.${name}`),
    value: form.values[name],
    error: form.touched[name] ? getValidationMessage(t, form.errors[name]) : undefined,
    onChangeText: form.handleChange(name),
  });

  return (
    <Card style={styles.form}>
      <TextField
        {...getFieldProps('login')}
        icon={User}
        autoCapitalize="none"
        autoComplete="username"
        inputMode="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInputRef.current?.focus()}
      />
      <TextField
        {...getFieldProps('password')}
        ref={passwordInputRef}
        icon={Lock}
        autoCapitalize="none"
        autoComplete="current-password"
        enterKeyHint="go"
        secureTextEntry={!isPasswordVisible}
        onSubmitEditing={form.submitForm}
        action={
          <IconButton
            label={t(isPasswordVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
            icon={isPasswordVisible ? EyeSlash : Eye}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {errorCode && (
        <Notice
          tone={errorCode === 'INVALID_TOKEN' || errorCode === 'NETWORK' ? 'warning' : 'error'}
          title={getErrorMessage(t, errorCode)}
        />
      )}
      <PrimaryButton
        label={t('signIn.submit')}
        icon={SignInArrow}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.card },
});
