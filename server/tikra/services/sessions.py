"""Sessions of operators and administrators."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlmodel import and_, bindparam, col, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.errors import InvalidTokenError, NotAuthorisedError
from tikra.models import Account, Administrator, AuthSession, Operator, Organisation, Site
from tikra.services.tokens import SESSION_LIFETIME


class OperatorContext(NamedTuple):
    operator: Operator
    site: Site


class AdministratorContext(NamedTuple):
    administrator: Administrator
    organisation: Organisation


_IS_SESSION_OPEN = and_(
    col(AuthSession.ended_at).is_(None), col(AuthSession.expires_at) > bindparam("now")
)
_SELECT_OPERATOR_SESSION = (
    select(Operator, Site, _IS_SESSION_OPEN)
    .join_from(AuthSession, Operator)
    .join_from(Operator, Site)
    .where(col(AuthSession.id) == bindparam("session_id"))
)
_SELECT_ADMINISTRATOR_SESSION = (
    select(Administrator, Organisation, _IS_SESSION_OPEN)
    .join_from(AuthSession, Administrator)
    .join_from(Administrator, Organisation)
    .where(col(AuthSession.id) == bindparam("session_id"))
)


async def start_session(session: AsyncSession, *, account: Account, now: datetime) -> AuthSession:
    auth_session = AuthSession(
        operator_id=account.id if isinstance(account, Operator) else None,
        administrator_id=account.id if isinstance(account, Administrator) else None,
        created_at=now,
        expires_at=now + SESSION_LIFETIME,
    )
    session.add(auth_session)
    await session.flush()
    return auth_session


async def authenticate_operator(
    session: AsyncSession, *, session_id: UUID, now: datetime
) -> OperatorContext:
    parameters = {"session_id": session_id, "now": now}
    row = (await session.exec(_SELECT_OPERATOR_SESSION, params=parameters)).one_or_none()
    if row is None:
        raise InvalidTokenError("The session does not exist")
    operator, site, is_open = row
    _check_session(operator, is_open=is_open)
    return OperatorContext(operator, site)


async def authenticate_administrator(
    session: AsyncSession, *, session_id: UUID, now: datetime
) -> AdministratorContext:
    parameters = {"session_id": session_id, "now": now}
    row = (await session.exec(_SELECT_ADMINISTRATOR_SESSION, params=parameters)).one_or_none()
    if row is None:
        raise InvalidTokenError("The session does not exist")
    administrator, organisation, is_open = row
    _check_session(administrator, is_open=is_open)
    return AdministratorContext(administrator, organisation)


def _check_session(account: Account, *, is_open: bool) -> None:
    # Disabling an account also ends its sessions. Checking it first gives the user the reason.
    if not account.active:
        raise NotAuthorisedError("The account is disabled")
    if not is_open:
        raise InvalidTokenError("The session has ended")


async def end_session(session: AsyncSession, *, session_id: UUID, now: datetime) -> None:
    await session.exec(
        update(AuthSession).where(col(AuthSession.id) == session_id).values(ended_at=now)
    )


async def end_account_sessions(session: AsyncSession, *, account: Account, now: datetime) -> None:
    belongs_to_account = or_(
        AuthSession.operator_id == account.id, AuthSession.administrator_id == account.id
    )
    await session.exec(update(AuthSession).where(belongs_to_account).values(ended_at=now))
