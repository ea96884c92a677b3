from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import CheckConstraint, Field, UniqueConstraint

from tikra.models.base import OrganisationRow


class EntitlementKind(StrEnum):
    ONE_TIME = auto()
    SUBSCRIPTION = auto()


class EntitlementStatus(StrEnum):
    ACTIVE = auto()
    EXHAUSTED = auto()
    EXPIRED = auto()
    SUSPENDED = auto()


class CalendarUnit(StrEnum):
    DAY = auto()
    WEEK = auto()
    MONTH = auto()


class Entitlement(OrganisationRow, table=True):
    __table_args__ = (
        UniqueConstraint("organisation_id", "external_id"),
        CheckConstraint("(kind = 'ONE_TIME') = (total_uses IS NOT NULL)", name="total_uses_kind"),
        CheckConstraint(
            "kind = 'SUBSCRIPTION' OR num_nonnulls(period_uses, period_interval) = 0",
            name="period_kind",
        ),
        CheckConstraint("total_uses >= 1 AND period_uses >= 1", name="positive_limits"),
        CheckConstraint("used_count >= 0 AND used_count <= total_uses", name="used_count_range"),
        CheckConstraint(
            "period_used >= 0 AND period_used <= period_uses", name="period_used_range"
        ),
        CheckConstraint(
            "(exhausted_at IS NOT NULL) = (used_count IS NOT DISTINCT FROM total_uses)",
            name="exhausted_at_last_use",
        ),
        CheckConstraint("valid_from < valid_until", name="validity_order"),
    )

    customer_id: UUID = Field(foreign_key="customer.id", index=True)
    external_id: str
    kind: EntitlementKind
    service_name_en: str
    service_name_lt: str
    status: EntitlementStatus = EntitlementStatus.ACTIVE
    valid_from: datetime
    valid_until: datetime
    # valid_until as purchased, so that a redelivered purchase still matches after an extension.
    issued_valid_until: datetime
    # The organisation's time zone at issue. A later change must not move the period boundaries.
    timezone: str

    total_uses: int | None = None
    # Successful, unreversed redemptions of either kind.
    used_count: int = 0
    exhausted_at: datetime | None = None

    # The period columns describe the period of the latest redemption, which may have ended.
    period_uses: int | None = None
    period_interval: CalendarUnit | None = None
    period_index: int = 0
    period_start: datetime
    period_end: datetime
    period_used: int = 0
