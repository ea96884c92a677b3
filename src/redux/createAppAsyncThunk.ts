import {
  createAsyncThunk,
  type AsyncThunk,
  type AsyncThunkOptions,
  type AsyncThunkPayloadCreator,
} from '@reduxjs/toolkit';

import { getErrorCode, type ApiErrorCode } from '../domain/errors';
import type { Services } from '../services/Services';
import type { RootState } from './createStore';

type ThunkConfig = {
  state: RootState;
  extra: Services;
  serializedErrorType: { code: ApiErrorCode };
};

/** `createAsyncThunk` with the services as `extra` and a typed `action.error.code`. */
export function createAppAsyncThunk<Result, Argument = void>(
  type: string,
  payloadCreator: AsyncThunkPayloadCreator<Result, Argument, ThunkConfig>,
  options?: Pick<AsyncThunkOptions<Argument, ThunkConfig>, 'condition'>,
): AsyncThunk<Result, Argument, ThunkConfig> {
  return createAsyncThunk<Result, Argument, ThunkConfig>(type, payloadCreator, {
    ...options,
    serializeError: (error) => ({ code: getErrorCode(error) }),
  });
}
