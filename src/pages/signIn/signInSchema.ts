import { object, string, type ObjectSchema } from 'yup';

import type { Credentials } from '../../domain/types';
import type { ValidationKey } from '../../i18n/messages';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export const signInSchema: ObjectSchema<Credentials> = object({
  login: string()
    .trim()
    .required('loginRequired' satisfies ValidationKey)
    .test({
      message: 'emailInvalid' satisfies ValidationKey,
      // A login without "@" is a username.
      test: (login = '') => !login.includes('@') || EMAIL_PATTERN.test(login),
    }),
  password: string().required('passwordRequired' satisfies ValidationKey),
});
