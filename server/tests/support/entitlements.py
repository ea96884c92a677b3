"""Unsaved entitlements, for tests of pure functions."""

from datetime import datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

from tests.support.factory import TIMEZONE, get_now
from tikra.models import Organisation
from tikra.services.audit import build_command_actor
from tikra.services.entitlements import EntitlementInput, build_entitlement


def parse_local_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=ZoneInfo(TIMEZONE))


def build_one_time_entitlement(timezone=TIMEZONE, **fields):
    defaults = {
        "external_id": "purchase-1",
        "customer_id": uuid4(),
        "kind": "one_time",
        "service_name_en": "Wash",
        "service_name_lt": "Plovimas",
        "valid_from": "2027-01-31",
        "valid_until": "2027-12-15",
        "total_uses": 3,
    }
    actor = build_command_actor(Organisation(timezone=timezone))
    return build_entitlement(actor=actor, data=EntitlementInput(**defaults | fields), now=get_now())


def build_subscription(**fields):
    defaults = {"kind": "subscription", "total_uses": None, "period_interval": "month"}
    return build_one_time_entitlement(**defaults | fields)
