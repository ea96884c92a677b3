"""Deletes rows that no request can depend on any more."""

from datetime import datetime, timedelta

from sqlmodel import col, delete, or_
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.models import AuthSession, FormSubmission, SignInFailure, SummaryDelivery
from tikra.services.sign_in import THROTTLE_WINDOW

# Both tables hold idempotency keys. The retention exceeds SESSION_LIFETIME, during which a
# browser can resubmit a form.
IDEMPOTENCY_KEY_RETENTION = timedelta(days=30)


async def delete_obsolete_rows(session: AsyncSession, *, now: datetime) -> dict[str, int]:
    """Return the number of rows deleted from each table."""
    key_cutoff = now - IDEMPOTENCY_KEY_RETENTION
    statements = {
        "sessions": delete(AuthSession).where(
            or_(col(AuthSession.ended_at).is_not(None), AuthSession.expires_at <= now)
        ),
        "sign_in_failures": delete(SignInFailure).where(
            col(SignInFailure.created_at) <= now - THROTTLE_WINDOW
        ),
        "form_submissions": delete(FormSubmission).where(
            col(FormSubmission.created_at) < key_cutoff
        ),
        "summary_deliveries": delete(SummaryDelivery).where(
            col(SummaryDelivery.created_at) < key_cutoff
        ),
    }
    return {
        name: (await session.exec(statement)).rowcount for name, statement in statements.items()
    }
