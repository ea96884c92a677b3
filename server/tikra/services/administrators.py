from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from pydantic import StrictBool
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.errors import ConflictError, NotFoundError, Violation
from tikra.models import Administrator, AuditAction, Locale
from tikra.services.audit import Actor, apply_changes, record_audit_event
from tikra.services.input_fields import Email, InputModel, NewPassword
from tikra.services.organisations import lock_organisation
from tikra.services.passwords import hash_password
from tikra.services.rows import get_row, insert_if_absent
from tikra.services.sessions import end_account_sessions


class AdministratorInput(InputModel):
    email: Email
    password: NewPassword
    locale: Locale = Locale.EN


class PreferencesUpdate(InputModel):
    """An omitted field keeps its value."""

    locale: Locale | None = None
    daily_summary_enabled: StrictBool | None = None


async def create_administrator(
    session: AsyncSession, *, actor: Actor, data: AdministratorInput, now: datetime
) -> Administrator:
    administrator = await insert_if_absent(
        session,
        Administrator(
            organisation_id=actor.organisation_id,
            created_at=now,
            login=data.email,
            password_hash=await hash_password(data.password),
            locale=data.locale,
        ),
    )
    if administrator is None:
        raise ConflictError(
            f"email {data.email!r} is already in use",
            violation=Violation.LOGIN_TAKEN,
            field="email",
        )
    record_audit_event(
        session,
        AuditAction.ADMINISTRATOR_CREATED,
        actor=actor,
        subject_id=administrator.id,
        subject_name=administrator.login,
        now=now,
    )
    return administrator


async def set_administrator_active(
    session: AsyncSession, *, actor: Actor, administrator_id: UUID, active: bool, now: datetime
) -> Administrator:
    # Without the lock, two administrators could disable each other concurrently.
    await lock_organisation(session, organisation_id=actor.organisation_id)
    administrator = await get_row(
        session,
        Administrator,
        organisation_id=actor.organisation_id,
        row_id=administrator_id,
        lock=True,
    )
    if not active:
        await _check_another_is_active(session, administrator)
        await end_account_sessions(session, account=administrator, now=now)
    _update_administrator(session, administrator, {"active": active}, actor=actor, now=now)
    return administrator


def update_preferences(
    session: AsyncSession,
    *,
    actor: Actor,
    administrator: Administrator,
    data: PreferencesUpdate,
    now: datetime,
) -> None:
    values = data.model_dump(exclude_none=True)
    _update_administrator(session, administrator, values, actor=actor, now=now)


def _update_administrator(
    session: AsyncSession,
    administrator: Administrator,
    values: Mapping[str, object],
    *,
    actor: Actor,
    now: datetime,
) -> None:
    if changes := apply_changes(administrator, values):
        record_audit_event(
            session,
            AuditAction.ADMINISTRATOR_UPDATED,
            actor=actor,
            subject_id=administrator.id,
            subject_name=administrator.login,
            details=changes,
            now=now,
        )


async def _check_another_is_active(session: AsyncSession, administrator: Administrator) -> None:
    statement = select(Administrator.id).where(
        Administrator.organisation_id == administrator.organisation_id,
        Administrator.id != administrator.id,
        Administrator.active,
    )
    if (await session.exec(statement)).first() is None:
        raise ConflictError(
            f"Administrator {administrator.id} is the last active administrator",
            violation=Violation.LAST_ADMINISTRATOR,
        )


async def get_administrator_by_email(session: AsyncSession, *, email: str) -> Administrator:
    statement = select(Administrator).where(Administrator.login == email)
    administrator = (await session.exec(statement)).one_or_none()
    if administrator is None:
        raise NotFoundError(f"No administrator has the email {email!r}")
    return administrator


async def list_administrators(
    session: AsyncSession, *, organisation_id: UUID
) -> Sequence[Administrator]:
    statement = (
        select(Administrator)
        .where(Administrator.organisation_id == organisation_id)
        .order_by(Administrator.login)
    )
    return (await session.exec(statement)).all()
