"""Records who changed what, in the transaction that makes the change."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.models import ActorKind, Administrator, AuditAction, AuditEvent, Organisation
from tikra.models.base import Row


@dataclass(frozen=True)
class Actor:
    """Who makes a change, and the organisation (with its time zone) that they act for."""

    organisation_id: UUID
    timezone: str
    kind: ActorKind
    id: UUID | None
    name: str


def build_command_actor(organisation: Organisation) -> Actor:
    return Actor(organisation.id, organisation.timezone, ActorKind.COMMAND, id=None, name="tikra")


def build_administrator_actor(administrator: Administrator, organisation: Organisation) -> Actor:
    return Actor(
        organisation.id,
        organisation.timezone,
        ActorKind.ADMINISTRATOR,
        id=administrator.id,
        name=administrator.login,
    )


def record_audit_event(
    session: AsyncSession,
    action: AuditAction,
    *,
    actor: Actor,
    subject_id: UUID,
    subject_name: str,
    now: datetime,
    customer_id: UUID | None = None,
    details: Mapping[str, object] | None = None,
) -> None:
    """Add an event to session. details must not contain a code, a key or a password."""
    session.add(
        AuditEvent(
            organisation_id=actor.organisation_id,
            created_at=now,
            actor_kind=actor.kind,
            actor_id=actor.id,
            actor_name=actor.name,
            action=action,
            subject_id=subject_id,
            subject_name=subject_name,
            customer_id=customer_id,
            details=to_jsonable_python(details or {}),
        )
    )


def apply_changes(row: Row, values: Mapping[str, object]) -> dict[str, object]:
    """Assign values to row, and return the audit details of those that differed."""
    changes: dict[str, object] = {}
    for name, value in values.items():
        if getattr(row, name) != value:
            changes[name] = {"from": getattr(row, name), "to": value}
            setattr(row, name, value)
    return changes
