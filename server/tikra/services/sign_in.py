"""Password checks with a throttle, for operators and administrators alike."""

import hashlib
from datetime import datetime, timedelta
from typing import TypeVar

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.errors import AccountDisabledError, TooManyAttemptsError, WrongCredentialsError
from tikra.models import Account, SignInFailure
from tikra.services.input_fields import InputModel, Login, Password
from tikra.services.passwords import verify_password

MAX_FAILURE_COUNT = 10
THROTTLE_WINDOW = timedelta(minutes=15)

AccountT = TypeVar("AccountT", bound=Account)


class SignInRequest(InputModel):
    login: Login
    password: Password


async def verify_credentials(
    session: AsyncSession,
    model: type[AccountT],
    *,
    credentials: SignInRequest,
    ip_address: str,
    now: datetime,
) -> AccountT:
    """Return the active account of type model that credentials identify.

    Unlike other services, this one commits: it releases its connection while bcrypt runs, and
    it stores a failure before raising.
    """
    client_key = hashlib.sha256(f"{ip_address} {credentials.login}".encode()).hexdigest()
    await _check_throttle(session, client_key=client_key, now=now)
    hash_statement = select(model.password_hash).where(model.login == credentials.login)
    password_hash = (await session.exec(hash_statement)).one_or_none()
    await session.commit()

    is_correct = await verify_password(credentials.password, password_hash)

    # Count again under a lock, so that parallel attempts cannot exceed MAX_FAILURE_COUNT.
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtext(client_key))))
    await _check_throttle(session, client_key=client_key, now=now)

    # The share lock orders this sign-in with a concurrent password change.
    account_statement = (
        select(model)
        .where(model.login == credentials.login, model.password_hash == password_hash)
        .with_for_update(read=True)
    )
    account = (await session.exec(account_statement)).one_or_none()
    if account is None or not is_correct:
        session.add(SignInFailure(client_key=client_key, created_at=now))
        await session.commit()
        raise WrongCredentialsError("login or password is incorrect")
    if not account.active:
        raise AccountDisabledError("The account is disabled")
    return account


async def _check_throttle(session: AsyncSession, *, client_key: str, now: datetime) -> None:
    statement = select(func.count()).where(
        SignInFailure.client_key == client_key, SignInFailure.created_at > now - THROTTLE_WINDOW
    )
    failure_count = (await session.exec(statement)).one()
    if failure_count >= MAX_FAILURE_COUNT:
        raise TooManyAttemptsError(
            f"{failure_count} failed sign-ins within {THROTTLE_WINDOW.seconds // 60} minutes"
        )
