import { useFocusEffect } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FormContent } from '../../components/FormContent';
import { IconButton } from '../../components/IconButton';
import { Barcode, CloseCircle, ScanBarcode } from '../../components/icons';
import { LookupErrorNotice } from '../../components/LookupErrorNotice';
import { PrimaryButton } from '../../components/PrimaryButton';
import { RecordedRedemptionNotices } from '../../components/RecordedRedemptionNotices';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TextField } from '../../components/TextField';
import { getValidationMessage } from '../../i18n/messages';
import { useCodeLookup } from '../../components/useCodeLookup';
import { useBreakpoints } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { manualEntrySchema } from './manualEntrySchema';

export function ManualEntryScreen() {
  const { t } = useTranslation();
  const { isLoading, errorCode, lookUpCode } = useCodeLookup();
  const { isNarrow } = useBreakpoints();
  const inputRef = useRef<TextInput>(null);
  const [isCodeSelected, setIsCodeSelected] = useState(false);

  const form = useFormik({
    initialValues: { code: '' },
    validationSchema: manualEntrySchema,
    async onSubmit({ code }, { resetForm }) {
      const result = await lookUpCode(code.trim());
      if (result.status === 'completed' && result.outcome !== 'UNRECOGNISED') {
        resetForm();
      } else {
        // The code stays for correction, selected so that a keyboard-mode scanner replaces it.
        setIsCodeSelected(true);
      }
    },
  });
  const { code } = form.values;

  useFocusEffect(
    useCallback(() => {
      inputRef.current?.focus();
      return () => Keyboard.dismiss();
    }, []),
  );

  return (
    <Screen>
      <StackHeader title={t('common.enterCodeManually')} />
      <RecordedRedemptionNotices />
      <FormContent>
        <AppText color="textSecondary" style={styles.instruction}>
          {t('manualEntry.instruction')}
        </AppText>
        <Card style={styles.form}>
          <TextField
            ref={inputRef}
            label={t('manualEntry.label')}
            icon={Barcode}
            variant={isNarrow ? 'text' : 'code'}
            value={code}
            hint={t('manualEntry.hint')}
            error={form.touched.code ? getValidationMessage(t, form.errors.code) : undefined}
            characterCount={code.trim().length}
            autoFocus
            selectTextOnFocus
            selection={isCodeSelected ? { start: 0, end: code.length } : undefined}
            onSelectionChange={() => setIsCodeSelected(false)}
            onChange={() => setIsCodeSelected(false)}
            autoCapitalize="characters"
            autoComplete="off"
            enterKeyHint="go"
            submitBehavior="submit"
            onChangeText={form.handleChange('code')}
            onSubmitEditing={form.submitForm}
            action={
              code !== '' && (
                <IconButton
                  label={t('manualEntry.clear')}
                  icon={CloseCircle}
                  onPress={() => form.resetForm()}
                />
              )
            }
          />
          {errorCode && <LookupErrorNotice tone="warning" errorCode={errorCode} />}
          <PrimaryButton
            label={t(errorCode ? 'common.retry' : 'manualEntry.submit')}
            icon={ScanBarcode}
            isBusy={isLoading}
            onPress={form.submitForm}
          />
        </Card>
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  instruction: { paddingHorizontal: spacing.xs },
  form: { gap: spacing.card },
});
