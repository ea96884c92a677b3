"""Makes a submitted form take effect once, however often it is sent."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.models import FormSubmission
from tikra.services.rows import insert_if_absent


class RepeatedSubmissionError(Exception):
    def __init__(self, original: FormSubmission) -> None:
        super().__init__(f"Form submission {original.id} has already been processed")
        self.redirect_path = original.redirect_path


async def begin_submission(
    session: AsyncSession, *, organisation_id: UUID, submission_id: UUID, now: datetime
) -> None:
    """Insert the submission, or raise RepeatedSubmissionError if it has been committed before.

    A concurrent duplicate waits here until the first transaction commits or rolls back.
    """
    submission = await insert_if_absent(
        session, FormSubmission(id=submission_id, organisation_id=organisation_id, created_at=now)
    )
    if submission is None:
        raise RepeatedSubmissionError(await session.get_one(FormSubmission, submission_id))
    session.expunge(submission)


async def store_redirect_path(
    session: AsyncSession, *, submission_id: UUID, redirect_path: str
) -> None:
    await session.exec(
        update(FormSubmission)
        .where(col(FormSubmission.id) == submission_id)
        .values(redirect_path=redirect_path)
    )
