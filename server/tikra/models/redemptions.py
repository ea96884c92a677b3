from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import CheckConstraint, Field, Index, text

from tikra.models.base import OrganisationRow

_STATUS_INDEX_COLUMNS = (
    "organisation_id",
    "created_at",
    "site_id",
    "operator_id",
    "service_name_en",
)


class RedemptionResult(StrEnum):
    OK = auto()
    REJECTED = auto()


class RejectionCode(StrEnum):
    ALREADY_USED = "ALREADY_USED"
    EXPIRED = "EXPIRED"
    EXHAUSTED = "EXHAUSTED"
    SUSPENDED = "SUSPENDED"
    NOT_YET_VALID = "NOT_YET_VALID"


class RedemptionStatus(StrEnum):
    REDEEMED = auto()
    REJECTED = auto()
    REVERSED = auto()


class Redemption(OrganisationRow, table=True):
    """One redemption attempt. The client chooses id, which is the idempotency key."""

    __table_args__ = (
        CheckConstraint(
            "(result = 'REJECTED') = (error_code IS NOT NULL)", name="rejection_has_code"
        ),
        CheckConstraint("reversed_at IS NULL OR result = 'OK'", name="only_success_reversed"),
        CheckConstraint(
            "(reversed_at IS NULL) = (reversal_reason IS NULL)", name="reversal_has_reason"
        ),
        Index(None, "organisation_id", "created_at", "id"),
        Index(None, "entitlement_id", "created_at"),
        Index(None, "customer_id", "created_at"),
        # The columns after created_at let a second filter be checked without reading the table.
        Index("ix_redemption_operator", "operator_id", "created_at", "site_id", "service_name_en"),
        Index("ix_redemption_site", "site_id", "created_at", "operator_id", "service_name_en"),
        Index(
            "ix_redemption_service",
            "organisation_id",
            "service_name_en",
            "created_at",
            "site_id",
            "operator_id",
        ),
        Index(
            "ix_redemption_rejected",
            *_STATUS_INDEX_COLUMNS,
            postgresql_where=text("error_code IS NOT NULL"),
        ),
        Index(
            "ix_redemption_reversed",
            *_STATUS_INDEX_COLUMNS,
            postgresql_where=text("reversed_at IS NOT NULL"),
        ),
    )

    entitlement_id: UUID = Field(foreign_key="entitlement.id")
    customer_id: UUID = Field(foreign_key="customer.id")
    operator_id: UUID = Field(foreign_key="operator.id")
    site_id: UUID = Field(foreign_key="site.id")
    # Copied from the entitlement, whose names never change, so that they can be indexed by time.
    service_name_en: str
    service_name_lt: str
    period_index: int
    result: RedemptionResult
    error_code: RejectionCode | None = None
    reversed_at: datetime | None = None
    reversal_reason: str | None = None

    @property
    def status(self) -> RedemptionStatus:
        if self.result is RedemptionResult.REJECTED:
            return RedemptionStatus.REJECTED
        if self.reversed_at is not None:
            return RedemptionStatus.REVERSED
        return RedemptionStatus.REDEEMED
