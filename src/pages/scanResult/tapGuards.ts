import { useEffect, useState } from 'react';

import type { Entitlement } from '../../domain/types';

// Confirm and a card can occupy the same position. Without these guards, repeated taps there
// would open a sheet and confirm it unseen.
const CONFIRM_GUARD_MS = 400;
const CARD_GUARD_MS = 1_000;

function useDebouncedValue<Value>(value: Value, delayMs: number, initialValue = value): Value {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);

  return debouncedValue;
}

/** Returns true for `CONFIRM_GUARD_MS` after the sheet mounts. */
export function useIsConfirmGuarded(): boolean {
  return useDebouncedValue(false, CONFIRM_GUARD_MS, true);
}

/** Returns true for `CARD_GUARD_MS` after a redemption changes `entitlements`. */
export function useAreCardsGuarded(entitlements: Entitlement[]): boolean {
  return useDebouncedValue(entitlements, CARD_GUARD_MS) !== entitlements;
}
