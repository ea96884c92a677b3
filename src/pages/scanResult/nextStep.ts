import type { LookupResponse } from '../../domain/types';
import type { en } from '../../i18n/en';

type NextStep = keyof typeof en.result.nextStep;

/** For `VALID`, returns the step to take when the account has nothing to redeem. */
export function getNextStep({ outcome, codeKind, entitlements }: LookupResponse): NextStep {
  const rejectionCodes = entitlements.map((entitlement) => entitlement.rejectionCode);

  switch (outcome) {
    case 'VALID':
      if (rejectionCodes.includes('SUSPENDED')) {
        return 'contactSupport';
      }
      return rejectionCodes.includes('NOT_YET_VALID') ? 'returnLater' : 'purchase';
    case 'ALREADY_USED':
      return 'requestNewCode';
    case 'EXPIRED':
      // The account of an expired account code may still have a balance.
      return codeKind === 'ticket' ? 'purchase' : 'requestNewCode';
    case 'UNRECOGNISED':
      return 'contactAdministrator';
  }
}
