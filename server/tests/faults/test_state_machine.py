"""Random sequences of operations, checked against a model that counts redemptions."""

from datetime import UTC, datetime, timedelta

import hypothesis
import pytest
from anyio import from_thread, to_thread
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.support.factory import TIMEZONE
from tikra.errors import ConflictError
from tikra.services.balances import get_balance
from tikra.services.dates import get_local_date

USE_COUNTS = st.integers(1, 2)
VALIDITY = timedelta(days=3)


def run_on_event_loop(coroutine):
    """Hypothesis is synchronous, so the machine runs in a thread."""
    return from_thread.run(lambda: coroutine)


class RedemptionMachine(RuleBasedStateMachine):
    entitlements = Bundle("entitlements")
    redemptions = Bundle("redemptions")

    def __init__(self, factory):
        super().__init__()
        self.factory = factory
        # The day before a change to summer time.
        self.now = datetime(2027, 3, 27, 12, tzinfo=UTC)
        self.issued_entitlements = []
        self.suspended_ids = set()
        self.charged_redemptions = {}

    @property
    def today(self):
        return get_local_date(self.now, TIMEZONE)

    def list_charges(self, entitlement):
        charges = self.charged_redemptions.values()
        return [charge for charge in charges if charge.entitlement_id == entitlement.id]

    def get_expected_remaining_uses(self, entitlement):
        charges = self.list_charges(entitlement)
        if entitlement.kind == "one_time":
            return entitlement.total_uses - len(charges)
        charge_dates = [get_local_date(charge.created_at, TIMEZONE) for charge in charges]
        current_date = min(self.today, get_local_date(entitlement.valid_until, TIMEZONE))
        return entitlement.period_uses - charge_dates.count(current_date)

    def issue_entitlement(self, create, **fields):
        entitlement = run_on_event_loop(
            create(valid_from=self.today, valid_until=self.today + VALIDITY, **fields)
        )
        self.issued_entitlements.append(entitlement)
        return entitlement

    @precondition(lambda self: len(self.issued_entitlements) < 3)
    @rule(target=entitlements, use_count=USE_COUNTS)
    def issue_one_time(self, use_count):
        return self.issue_entitlement(self.factory.create_entitlement, total_uses=use_count)

    @initialize(target=entitlements, use_count=USE_COUNTS)
    def issue_daily_subscription(self, use_count):
        return self.issue_entitlement(
            self.factory.create_subscription, period_interval="day", period_uses=use_count
        )

    @rule(target=redemptions, entitlement=entitlements)
    def redeem_entitlement(self, entitlement):
        is_redeemable = (
            entitlement.id not in self.suspended_ids
            and self.now < entitlement.valid_until
            and self.get_expected_remaining_uses(entitlement) > 0
        )
        redemption = run_on_event_loop(self.factory.create_redemption(entitlement, now=self.now))
        assert redemption.result == ("ok" if is_redeemable else "rejected")
        if is_redeemable:
            self.charged_redemptions[redemption.id] = redemption
        return entitlement, redemption

    @rule(original=redemptions)
    def replay_redemption(self, original):
        entitlement, redemption = original
        replayed = run_on_event_loop(
            self.factory.create_redemption(entitlement, redemption_id=redemption.id, now=self.now)
        )
        assert (replayed.result, replayed.error_code) == (redemption.result, redemption.error_code)

    @rule(original=redemptions)
    def reverse_redemption(self, original):
        _entitlement, redemption = original
        if self.charged_redemptions.pop(redemption.id, None):
            run_on_event_loop(self.factory.reverse_redemption(redemption))
        else:
            with pytest.raises(ConflictError):
                run_on_event_loop(self.factory.reverse_redemption(redemption))

    @rule(entitlement=entitlements)
    def toggle_suspension(self, entitlement):
        self.suspended_ids ^= {entitlement.id}
        status = "suspended" if entitlement.id in self.suspended_ids else "active"
        run_on_event_loop(self.factory.update_entitlement(entitlement, status=status))

    @rule(hours=st.integers(1, 30))
    def advance_time(self, hours):
        self.now += timedelta(hours=hours)

    @invariant()
    def check_counters_equal_charges(self):
        for entitlement in self.issued_entitlements:
            balance = run_on_event_loop(
                self.factory.call_service(get_balance, entitlement=entitlement, now=self.now)
            )
            assert balance.entitlement.used_count == len(self.list_charges(entitlement))
            assert balance.remaining_uses == self.get_expected_remaining_uses(entitlement)


async def test_counters_equal_successful_unreversed_redemptions(factory):
    def run_machine():
        run_state_machine_as_test(
            lambda: RedemptionMachine(factory),
            settings=hypothesis.settings(max_examples=20, stateful_step_count=40),
        )

    await to_thread.run_sync(run_machine)
