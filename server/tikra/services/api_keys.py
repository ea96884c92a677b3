import hashlib
import secrets
from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.errors import InvalidTokenError
from tikra.models import ActorKind, ApiKey, AuditAction, Organisation
from tikra.services.audit import Actor, record_audit_event
from tikra.services.input_fields import InputModel, Name
from tikra.services.rows import get_row

_KEY_PREFIX_LENGTH = 10


class ApiKeyInput(InputModel):
    name: Name


class CreatedApiKey(NamedTuple):
    api_key: ApiKey
    # The only copy of the key; the database holds its hash.
    secret: str


async def create_api_key(
    session: AsyncSession, *, actor: Actor, data: ApiKeyInput, now: datetime
) -> CreatedApiKey:
    secret = f"tikra_{secrets.token_hex(24)}"
    api_key = ApiKey(
        organisation_id=actor.organisation_id,
        created_at=now,
        name=data.name,
        key_prefix=secret[:_KEY_PREFIX_LENGTH],
        key_hash=_hash_secret(secret),
    )
    session.add(api_key)
    record_audit_event(
        session,
        AuditAction.API_KEY_CREATED,
        actor=actor,
        subject_id=api_key.id,
        subject_name=api_key.name,
        now=now,
    )
    return CreatedApiKey(api_key, secret)


async def revoke_api_key(
    session: AsyncSession, *, actor: Actor, api_key_id: UUID, now: datetime
) -> ApiKey:
    api_key = await get_row(
        session, ApiKey, organisation_id=actor.organisation_id, row_id=api_key_id, lock=True
    )
    if api_key.revoked_at is None:
        api_key.revoked_at = now
        record_audit_event(
            session,
            AuditAction.API_KEY_REVOKED,
            actor=actor,
            subject_id=api_key.id,
            subject_name=api_key.name,
            now=now,
        )
    return api_key


async def list_api_keys(session: AsyncSession, *, organisation_id: UUID) -> Sequence[ApiKey]:
    """Return the active keys, then the revoked ones, each newest first."""
    statement = (
        select(ApiKey)
        .where(ApiKey.organisation_id == organisation_id)
        .order_by(col(ApiKey.revoked_at).is_not(None), col(ApiKey.created_at).desc())
    )
    return (await session.exec(statement)).all()


async def authenticate_api_key(session: AsyncSession, *, secret: str) -> Actor:
    statement = (
        select(ApiKey, Organisation)
        .join(Organisation)
        .where(ApiKey.key_hash == _hash_secret(secret), col(ApiKey.revoked_at).is_(None))
    )
    row = (await session.exec(statement)).one_or_none()
    if row is None:
        raise InvalidTokenError("The API key is unknown or revoked")
    api_key, organisation = row
    return Actor(
        organisation.id, organisation.timezone, ActorKind.API_KEY, api_key.id, api_key.name
    )


def _hash_secret(secret: str) -> str:
    """A fast hash is sufficient, because a key has 192 random bits."""
    return hashlib.sha256(secret.encode()).hexdigest()
