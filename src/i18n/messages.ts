import type { TFunction } from 'i18next';

import type { ApiErrorCode } from '../domain/errors';
import { en } from './en';

/** Form schemas return these keys, so that a visible error follows a change of language. */
export type ValidationKey = keyof typeof en.validation;

function isKeyOf<Resource extends object>(
  resource: Resource,
  key: PropertyKey,
): key is keyof Resource {
  return key in resource;
}

export function getErrorMessage(t: TFunction, errorCode: ApiErrorCode): string {
  return t(`errors.${isKeyOf(en.errors, errorCode) ? errorCode : 'UNEXPECTED'}`);
}

export function getValidationMessage(t: TFunction, key: string | undefined): string | undefined {
  return key && isKeyOf(en.validation, key) ? t(`validation.${key}`) : undefined;
}
