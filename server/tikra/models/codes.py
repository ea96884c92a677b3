from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import CheckConstraint, Field

from tikra.models.base import OrganisationRow


class CodeKind(StrEnum):
    ACCOUNT = auto()
    TICKET = auto()


class CodeStatus(StrEnum):
    ACTIVE = auto()
    USED = auto()
    EXPIRED = auto()
    REVOKED = auto()


class CustomerCode(OrganisationRow, table=True):
    __table_args__ = (
        CheckConstraint("code ~ '^[!-~]+$' AND length(code) BETWEEN 6 AND 64", name="code_format"),
        CheckConstraint(
            "(kind = 'TICKET') = (entitlement_id IS NOT NULL)", name="ticket_has_entitlement"
        ),
        CheckConstraint(
            "status <> 'USED' OR (kind = 'TICKET' AND num_nulls(used_at, used_site_id) = 0)",
            name="used_ticket_has_time_and_site",
        ),
    )

    # The output of normalize_code.
    code: str = Field(unique=True, repr=False)
    customer_id: UUID = Field(foreign_key="customer.id", index=True)
    kind: CodeKind
    entitlement_id: UUID | None = Field(default=None, foreign_key="entitlement.id", index=True)
    ticket_batch_id: UUID | None = Field(default=None, foreign_key="ticket_batch.id", index=True)
    status: CodeStatus = CodeStatus.ACTIVE
    expires_at: datetime | None = None
    used_at: datetime | None = None
    used_site_id: UUID | None = Field(default=None, foreign_key="site.id")
