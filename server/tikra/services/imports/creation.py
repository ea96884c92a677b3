"""The first step of an import: check an uploaded file and store its preview."""

from datetime import datetime
from pathlib import Path

from anyio import to_thread

from tikra.database import Database
from tikra.models import PurchaseImport
from tikra.services.audit import Actor
from tikra.services.imports.limits import IMPORT_LIMITER
from tikra.services.imports.parsing import parse_rows
from tikra.services.imports.preview import update_preview
from tikra.services.imports.reading import read_source_file
from tikra.services.imports.text import format_for_display
from tikra.services.imports.uploads import write_upload


async def create_import(
    database: Database,
    *,
    actor: Actor,
    file_name: str,
    content: bytes,
    upload_directory: Path,
    now: datetime,
) -> PurchaseImport:
    """Commits a transaction of its own, so that no connection is held during parsing."""
    async with IMPORT_LIMITER:
        source_file = await to_thread.run_sync(read_source_file, file_name, content)
        rows = await to_thread.run_sync(parse_rows, source_file.rows)
        purchase_import = PurchaseImport(
            organisation_id=actor.organisation_id,
            created_at=now,
            file_name=format_for_display(file_name),
            uploaded_by=actor.name,
            ignored_headers=[format_for_display(title) for title in source_file.ignored_headers],
            row_count=len(source_file.rows) + len(source_file.errors),
        )
        async with database.create_write_session() as session:
            session.add(purchase_import)
            await update_preview(
                session,
                purchase_import=purchase_import,
                rows=rows,
                timezone=actor.timezone,
                structure_errors=source_file.errors,
            )
            if purchase_import.is_confirmable:
                await write_upload(
                    source_file.rows,
                    upload_directory=upload_directory,
                    import_id=purchase_import.id,
                )
            await session.commit()
    return purchase_import
