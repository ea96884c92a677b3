import type { components } from './api.generated';

type Schemas = components['schemas'];

export type CodeKind = Schemas['CodeKind'];
export type Credentials = Schemas['SignInRequest'];
export type Customer = Schemas['CustomerResponse'];
export type Entitlement = Schemas['EntitlementResponse'];
export type EntitlementKind = Schemas['EntitlementKind'];
export type ErrorCode = Schemas['ErrorCode'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type LastRedemption = Schemas['LastRedemptionResponse'];
export type Locale = Schemas['Locale'];
export type LocaleRequest = Schemas['LocaleRequest'];
export type LookupOutcome = Schemas['LookupOutcome'];
export type LookupResponse = Schemas['LookupResponse'];
export type Operator = Schemas['OperatorResponse'];
export type Redemption = Schemas['RedemptionItemResponse'];
export type RedemptionRequest = Schemas['RedemptionRequest'];
export type RedemptionResponse = Schemas['RedemptionResponse'];
export type RefreshRequest = Schemas['RefreshRequest'];
export type RejectionCode = Schemas['RejectionCode'];
export type SessionResponse = Schemas['SessionResponse'];
