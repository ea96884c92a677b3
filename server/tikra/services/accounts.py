"""Changes that apply to operators and administrators alike."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.errors import InvalidInputError, Violation
from tikra.models import Account, AuditAction
from tikra.services.audit import Actor, record_audit_event
from tikra.services.input_fields import InputModel, NewPassword, Password
from tikra.services.passwords import hash_password, verify_password
from tikra.services.sessions import end_account_sessions


class PasswordChangeInput(InputModel):
    current_password: Password
    new_password: NewPassword


async def change_password(
    session: AsyncSession, *, actor: Actor, account: Account, password_hash: str, now: datetime
) -> None:
    """Store password_hash and end the account's sessions."""
    account.password_hash = password_hash
    await end_account_sessions(session, account=account, now=now)
    record_audit_event(
        session,
        AuditAction.PASSWORD_CHANGED,
        actor=actor,
        subject_id=account.id,
        subject_name=account.login,
        now=now,
    )


async def change_own_password(
    session: AsyncSession,
    *,
    actor: Actor,
    account: Account,
    data: PasswordChangeInput,
    now: datetime,
) -> None:
    if not await verify_password(data.current_password, account.password_hash):
        raise InvalidInputError(
            "current_password is incorrect",
            violation=Violation.WRONG_PASSWORD,
            field="current_password",
        )
    await change_password(
        session,
        actor=actor,
        account=account,
        password_hash=await hash_password(data.new_password),
        now=now,
    )
