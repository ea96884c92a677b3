import { object, string } from 'yup';

import type { ValidationKey } from '../../i18n/messages';

export const manualEntrySchema = object({
  code: string()
    .trim()
    .required('codeRequired' satisfies ValidationKey)
    .min(6, 'codeTooShort' satisfies ValidationKey)
    .max(64, 'codeTooLong' satisfies ValidationKey),
});
