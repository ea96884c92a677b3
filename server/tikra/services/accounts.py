"""Changes that apply to operators and administrators alike."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.models import Account, AuditAction
from tikra.services.audit import Actor, record_audit_event
from tikra.services.passwords import hash_password
from tikra.services.sessions import end_account_sessions


async def change_password(
    session: AsyncSession, *, actor: Actor, account: Account, password: str, now: datetime
) -> None:
    """Store password, which must be a validated NewPassword, and end the account's sessions."""
    account.password_hash = await hash_password(password)
    await end_account_sessions(session, account=account, now=now)
    record_audit_event(
        session,
        AuditAction.PASSWORD_CHANGED,
        actor=actor,
        subject_id=account.id,
        subject_name=account.login,
        now=now,
    )
