from enum import StrEnum, auto
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, Index

from tikra.models.base import OrganisationRow


class ActorKind(StrEnum):
    ADMINISTRATOR = auto()
    API_KEY = auto()
    COMMAND = auto()


class AuditAction(StrEnum):
    ORGANISATION_CREATED = auto()
    ORGANISATION_UPDATED = auto()
    SITE_CREATED = auto()
    SITE_UPDATED = auto()
    OPERATOR_CREATED = auto()
    OPERATOR_UPDATED = auto()
    ADMINISTRATOR_CREATED = auto()
    ADMINISTRATOR_UPDATED = auto()
    PASSWORD_CHANGED = auto()
    API_KEY_CREATED = auto()
    API_KEY_REVOKED = auto()
    SERVICE_CREATED = auto()
    SERVICE_UPDATED = auto()
    SERVICE_DELETED = auto()
    CUSTOMER_CREATED = auto()
    ENTITLEMENT_CREATED = auto()
    ENTITLEMENT_UPDATED = auto()
    CODE_ISSUED = auto()
    CODE_REVOKED = auto()
    REDEMPTION_REVERSED = auto()
    TICKET_BATCH_ISSUED = auto()
    TICKET_BATCH_REVOKED = auto()
    PURCHASES_IMPORTED = auto()


class AuditEvent(OrganisationRow, table=True):
    __table_args__ = (
        Index(None, "organisation_id", "created_at", "id"),
        Index(None, "actor_id", "created_at"),
    )

    actor_kind: ActorKind
    actor_id: UUID | None = None
    actor_name: str
    action: AuditAction
    subject_id: UUID
    subject_name: str
    customer_id: UUID | None = Field(default=None, foreign_key="customer.id")
    # An update stores {column: {"from": value, "to": value}}; other actions store {name: value}.
    details: dict[str, JsonValue] = Field(sa_type=JSONB)
