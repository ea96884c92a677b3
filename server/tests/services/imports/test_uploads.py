import shutil
import stat
from datetime import timedelta

import pytest

from tests.support.factory import get_now
from tests.support.imports import build_row
from tikra.models import PurchaseImport
from tikra.services.imports.cleanup import delete_abandoned_uploads
from tikra.services.imports.errors import ImportFileError

pytestmark = pytest.mark.usefixtures("preset")


def list_files(directory):
    return list(directory.glob("*"))


async def run_cleanup(factory, upload_directory, *, elapsed_hours):
    return await factory.call_service(
        delete_abandoned_uploads,
        upload_directory=upload_directory,
        now=get_now() + timedelta(hours=elapsed_hours),
    )


async def test_upload_is_readable_only_by_its_owner(importer, upload_directory):
    await importer.upload_rows(build_row())

    [path] = list_files(upload_directory)
    assert stat.S_IMODE(path.stat().st_mode) == 0o600
    assert stat.S_IMODE(upload_directory.stat().st_mode) == 0o700


async def test_confirmed_upload_is_deleted(importer, upload_directory):
    await importer.import_rows(build_row())

    assert list_files(upload_directory) == []


async def test_upload_with_errors_is_not_kept(importer, upload_directory):
    await importer.upload_rows(build_row(uses="many"))

    assert list_files(upload_directory) == []


async def test_confirming_deleted_upload_is_refused(importer, upload_directory):
    preview = await importer.upload_rows(build_row())
    shutil.rmtree(upload_directory)

    with pytest.raises(ImportFileError, match="upload_expired"):
        await importer.confirm_import(preview)


async def test_cleanup_deletes_only_unconfirmed_imports(importer, factory, upload_directory):
    completed = await importer.import_rows(build_row("P-1"))
    await importer.upload_rows(build_row("P-2"))
    await importer.upload_rows(build_row("P-3", uses="many"))

    deleted_count = await run_cleanup(factory, upload_directory, elapsed_hours=25)

    assert deleted_count == 2
    assert [row.id for row in await factory.list_rows(PurchaseImport)] == [completed.id]
    assert list_files(upload_directory) == []


async def test_cleanup_keeps_recent_upload(importer, factory, upload_directory):
    preview = await importer.upload_rows(build_row())

    await run_cleanup(factory, upload_directory, elapsed_hours=23)

    assert (await importer.confirm_import(preview)).completed_at is not None


async def test_cleanup_keeps_unrelated_files(factory, tmp_path):
    unrelated_path = tmp_path / "settings.json"
    unrelated_path.touch()

    await run_cleanup(factory, tmp_path, elapsed_hours=25)

    assert list_files(tmp_path) == [unrelated_path]


async def test_cleanup_accepts_missing_directory(factory, upload_directory):
    assert await run_cleanup(factory, upload_directory, elapsed_hours=25) == 0
