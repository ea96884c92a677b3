from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from psycopg.errors import UniqueViolation
from pydantic import StrictBool
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.errors import ConflictError, Violation
from tikra.models import AuditAction, Locale, Operator, Site
from tikra.services.accounts import change_password
from tikra.services.audit import Actor, apply_changes, record_audit_event
from tikra.services.input_fields import InputModel, Login, Name, NewPassword
from tikra.services.passwords import hash_password
from tikra.services.rows import get_row
from tikra.services.sessions import end_account_sessions


class OperatorInput(InputModel):
    login: Login
    password: NewPassword
    display_name: Name
    site_id: UUID
    locale: Locale = Locale.EN
    active: StrictBool = True


class OperatorUpdate(InputModel):
    """An omitted or null field keeps its value."""

    login: Login | None = None
    password: NewPassword | None = None
    display_name: Name | None = None
    site_id: UUID | None = None
    locale: Locale | None = None
    active: StrictBool | None = None


async def create_operator(
    session: AsyncSession, *, actor: Actor, data: OperatorInput, now: datetime
) -> Operator:
    password_hash = await hash_password(data.password)
    await get_row(session, Site, organisation_id=actor.organisation_id, row_id=data.site_id)
    operator = Operator(
        organisation_id=actor.organisation_id,
        created_at=now,
        password_hash=password_hash,
        **data.model_dump(exclude={"password"}),
    )
    await _save_operator(session, operator)
    record_audit_event(
        session,
        AuditAction.OPERATOR_CREATED,
        actor=actor,
        subject_id=operator.id,
        subject_name=operator.display_name,
        details={"login": operator.login},
        now=now,
    )
    return operator


async def update_operator(
    session: AsyncSession, *, actor: Actor, operator_id: UUID, data: OperatorUpdate, now: datetime
) -> Operator:
    password_hash = await hash_password(data.password) if data.password else None
    operator = await get_row(
        session, Operator, organisation_id=actor.organisation_id, row_id=operator_id, lock=True
    )
    if data.site_id is not None:
        await get_row(session, Site, organisation_id=actor.organisation_id, row_id=data.site_id)
    if changes := apply_changes(operator, data.model_dump(exclude={"password"}, exclude_none=True)):
        await _save_operator(session, operator)
        record_audit_event(
            session,
            AuditAction.OPERATOR_UPDATED,
            actor=actor,
            subject_id=operator.id,
            subject_name=operator.display_name,
            details=changes,
            now=now,
        )
    if password_hash is not None:
        await change_password(
            session, actor=actor, account=operator, password_hash=password_hash, now=now
        )
    if not operator.active:
        await end_account_sessions(session, account=operator, now=now)
    return operator


async def _save_operator(session: AsyncSession, operator: Operator) -> None:
    login = operator.login
    session.add(operator)
    try:
        await session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        raise ConflictError(
            f"login {login!r} is already in use", violation=Violation.LOGIN_TAKEN, field="login"
        ) from error


async def list_operators(session: AsyncSession, *, organisation_id: UUID) -> Sequence[Operator]:
    statement = (
        select(Operator)
        .where(Operator.organisation_id == organisation_id)
        .order_by(Operator.display_name, col(Operator.id))
    )
    return (await session.exec(statement)).all()
