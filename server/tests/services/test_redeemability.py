import pytest

from tests.support.entitlements import (
    build_one_time_entitlement,
    build_subscription,
    parse_local_time,
)
from tikra.services.periods import get_current_period
from tikra.services.redeemability import get_rejection_code


def get_rejection_code_at(entitlement, now):
    period = get_current_period(entitlement, now=now)
    return get_rejection_code(entitlement, period=period, has_used_ticket=False, now=now)


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("2027-01-30T23:59:59.999999", "NOT_YET_VALID"),
        ("2027-01-31T00:00", None),
        ("2027-12-15T23:59:59.999999", None),
        ("2027-12-16T00:00", "EXPIRED"),
    ],
)
def test_validity_dates_cover_whole_local_days(now, expected):
    entitlement = build_one_time_entitlement(valid_from="2027-01-31", valid_until="2027-12-15")

    assert get_rejection_code_at(entitlement, parse_local_time(now)) == expected


def test_subscription_starts_no_period_at_valid_until():
    subscription = build_subscription(valid_until=parse_local_time("2027-02-28"))

    assert get_rejection_code_at(subscription, subscription.valid_until) == "EXPIRED"
