"""Keeps an upload on disk between its preview and its confirmation.

Only the import's own columns are kept, because the others can hold names and contact details.
"""

import os
from collections.abc import Sequence
from contextlib import suppress
from functools import partial
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os
from anyio import to_thread
from pydantic_core import from_json, to_json

from tikra.services.imports.source_rows import SourceRow

UPLOAD_SUFFIX = ".upload.json"


def _get_upload_path(upload_directory: Path, import_id: UUID) -> Path:
    return upload_directory / f"{import_id}{UPLOAD_SUFFIX}"


async def write_upload(
    rows: Sequence[SourceRow], *, upload_directory: Path, import_id: UUID
) -> None:
    await aiofiles.os.makedirs(upload_directory, mode=0o700, exist_ok=True)
    path = _get_upload_path(upload_directory, import_id)
    async with aiofiles.open(path, "xb", opener=partial(os.open, mode=0o600)) as file:
        await file.write(to_json(rows))


async def read_upload(*, upload_directory: Path, import_id: UUID) -> list[SourceRow]:
    """Return the upload's rows, or an empty list if it has been deleted."""
    try:
        async with aiofiles.open(_get_upload_path(upload_directory, import_id), "rb") as file:
            content = await file.read()
    except FileNotFoundError:
        return []
    return await to_thread.run_sync(_deserialize_rows, content)


def _deserialize_rows(content: bytes) -> list[SourceRow]:
    return [SourceRow(row_number, cells) for row_number, cells in from_json(content)]


async def delete_upload(*, upload_directory: Path, import_id: UUID) -> None:
    with suppress(FileNotFoundError):
        await aiofiles.os.remove(_get_upload_path(upload_directory, import_id))
