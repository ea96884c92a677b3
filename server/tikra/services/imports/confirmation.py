"""The second step of an import: write all of its rows or none, or discard it."""

from datetime import datetime
from pathlib import Path
from uuid import UUID

from anyio import to_thread
from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.database import Database
from tikra.models import AuditAction, PurchaseImport
from tikra.services.audit import Actor, record_audit_event
from tikra.services.imports.errors import FileErrorKind, ImportFileError
from tikra.services.imports.history import get_import
from tikra.services.imports.limits import IMPORT_LIMITER
from tikra.services.imports.parsing import ParsedRow, parse_rows
from tikra.services.imports.preview import update_preview
from tikra.services.imports.uploads import delete_upload, read_upload
from tikra.services.imports.writing import write_plan

_MAX_ATTEMPT_COUNT = 3
# Longer than the largest import, unlike the connection's default.
_LOCK_TIMEOUT = "45s"
_AUDITED_COUNTS = {
    "new_purchase_count",
    "new_customer_count",
    "new_code_count",
    "skipped_row_count",
}


async def confirm_import(
    database: Database, *, actor: Actor, import_id: UUID, upload_directory: Path, now: datetime
) -> PurchaseImport:
    """Check the rows again and write them, in a transaction that this function commits.

    The import stays unconfirmed, with an updated preview, if it now has errors or nothing new, or
    if the catalogue has changed. Confirming a completed import changes nothing.
    """
    async with database.create_read_session() as session:
        await get_import(session, organisation_id=actor.organisation_id, import_id=import_id)
    async with IMPORT_LIMITER:
        source_rows = await read_upload(upload_directory=upload_directory, import_id=import_id)
        rows = await to_thread.run_sync(parse_rows, source_rows)
        purchase_import = await _commit_rows(
            database, actor=actor, import_id=import_id, rows=rows, now=now
        )
        if not purchase_import.is_confirmable:
            await delete_upload(upload_directory=upload_directory, import_id=import_id)
    return purchase_import


async def _commit_rows(
    database: Database, *, actor: Actor, import_id: UUID, rows: list[ParsedRow], now: datetime
) -> PurchaseImport:
    for _ in range(_MAX_ATTEMPT_COUNT):
        try:
            async with database.create_write_session() as session:
                purchase_import = await write_import(
                    session, actor=actor, import_id=import_id, rows=rows, now=now
                )
                await session.commit()
                return purchase_import
        except IntegrityError as error:
            # The API or a form took one of the keys after planning. The next plan includes it.
            if not isinstance(error.orig, UniqueViolation):
                raise
    raise ImportFileError(FileErrorKind.CONCURRENT_CHANGES)


async def write_import(
    session: AsyncSession, *, actor: Actor, import_id: UUID, rows: list[ParsedRow], now: datetime
) -> PurchaseImport:
    """rows is empty if the upload has been deleted."""
    purchase_import = await _lock_import(session, actor=actor, import_id=import_id)
    if not purchase_import.is_confirmable:
        return purchase_import
    if not rows:
        raise ImportFileError(FileErrorKind.UPLOAD_EXPIRED)

    previewed_catalogue_hash = purchase_import.catalogue_hash
    plan = await update_preview(
        session, purchase_import=purchase_import, rows=rows, timezone=actor.timezone
    )
    is_same_catalogue = purchase_import.catalogue_hash == previewed_catalogue_hash
    if purchase_import.is_confirmable and is_same_catalogue:
        await write_plan(session, actor=actor, plan=plan, now=now)
        purchase_import.completed_at = now
        record_audit_event(
            session,
            AuditAction.PURCHASES_IMPORTED,
            actor=actor,
            subject_id=purchase_import.id,
            subject_name=purchase_import.file_name,
            details=purchase_import.model_dump(include=_AUDITED_COUNTS),
            now=now,
        )
    return purchase_import


async def discard_import(
    session: AsyncSession, *, actor: Actor, import_id: UUID, upload_directory: Path
) -> bool:
    """Delete an import and its upload. Return False, deleting nothing, if it is completed."""
    purchase_import = await _lock_import(session, actor=actor, import_id=import_id)
    if purchase_import.completed_at is not None:
        return False
    await session.delete(purchase_import)
    await delete_upload(upload_directory=upload_directory, import_id=import_id)
    return True


async def _lock_import(session: AsyncSession, *, actor: Actor, import_id: UUID) -> PurchaseImport:
    """Serialise an organisation's imports: two files with common rows could deadlock."""
    await session.exec(select(func.set_config("lock_timeout", _LOCK_TIMEOUT, True)))
    lock_key = func.hashtextextended(f"purchase_import:{actor.organisation_id}", 0)
    await session.exec(select(func.pg_advisory_xact_lock(lock_key)))
    return await get_import(session, organisation_id=actor.organisation_id, import_id=import_id)
