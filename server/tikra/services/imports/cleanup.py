"""Deletes the imports that nobody confirmed."""

from contextlib import suppress
from datetime import datetime, timedelta
from pathlib import Path

import aiofiles.os
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.models import PurchaseImport
from tikra.services.imports.uploads import UPLOAD_SUFFIX

UPLOAD_RETENTION = timedelta(hours=24)


async def delete_abandoned_uploads(
    session: AsyncSession, *, upload_directory: Path, now: datetime
) -> int:
    """Delete unconfirmed imports older than UPLOAD_RETENTION, and return their count."""
    cutoff = now - UPLOAD_RETENTION
    result = await session.exec(
        delete(PurchaseImport).where(
            col(PurchaseImport.completed_at).is_(None), col(PurchaseImport.created_at) < cutoff
        )
    )
    await _delete_files(upload_directory, cutoff=cutoff)
    return result.rowcount


async def _delete_files(upload_directory: Path, *, cutoff: datetime) -> None:
    """Select files by age, because a process that crashed can leave a file without a row."""
    if not await aiofiles.os.path.isdir(upload_directory):
        return
    for file_name in await aiofiles.os.listdir(upload_directory):
        if not file_name.endswith(UPLOAD_SUFFIX):
            continue
        path = upload_directory / file_name
        # A confirmation can delete the file after it has been listed.
        with suppress(FileNotFoundError):
            if await aiofiles.os.path.getmtime(path) < cutoff.timestamp():
                await aiofiles.os.remove(path)
