import asyncio

import pytest

from tests.support.imports import Importer, build_row
from tikra.errors import NotFoundError
from tikra.models import AuditEvent, Customer, Entitlement
from tikra.services.imports import confirmation
from tikra.services.imports.limits import IMPORT_LIMITER
from tikra.services.imports.writing import write_plan

pytestmark = pytest.mark.usefixtures("preset")

ROWS = [build_row(f"P-{index}", f"C-{index}", code=f"CARD000{index}") for index in range(3)]


@pytest.fixture
def parallel_imports(monkeypatch):
    """Lets imports overlap, as they do in separate server processes."""
    monkeypatch.setattr(IMPORT_LIMITER, "total_tokens", 5)


@pytest.fixture
def run_before_write(monkeypatch):
    """Schedules a coroutine to run once, between a confirmation's plan and its inserts."""
    pending_coroutines = []

    async def write_plan_after_coroutines(session, **arguments):
        while pending_coroutines:
            await pending_coroutines.pop()
        await write_plan(session, **arguments)

    monkeypatch.setattr(confirmation, "write_plan", write_plan_after_coroutines)
    return pending_coroutines.append


async def test_repeated_confirmation_returns_original_result(importer):
    first_result = await importer.import_rows(*ROWS)

    second_result = await importer.confirm_import(first_result)

    assert second_result.model_dump() == first_result.model_dump()


@pytest.mark.usefixtures("parallel_imports")
async def test_concurrent_confirmations_write_once(importer, factory):
    preview = await importer.upload_rows(*ROWS)

    results = await asyncio.gather(*(importer.confirm_import(preview) for _ in range(5)))

    actions = [event.action for event in await factory.list_rows(AuditEvent)]
    assert actions.count("purchases_imported") == 1
    assert all(result.completed_at and result.new_purchase_count == 3 for result in results)


@pytest.mark.usefixtures("parallel_imports")
async def test_concurrent_overlapping_files_add_each_purchase_once(importer, factory):
    first = await importer.upload_rows(*ROWS, build_row("P-FIRST"))
    second = await importer.upload_rows(*reversed(ROWS), build_row("P-SECOND"))

    results = await asyncio.gather(importer.confirm_import(first), importer.confirm_import(second))

    assert {result.new_purchase_count for result in results} == {4, 1}
    assert len(await factory.list_rows(Entitlement)) == 5


async def test_purchase_created_after_preview_is_skipped(importer):
    preview = await importer.upload_rows(*ROWS)
    await importer.import_rows(ROWS[0])

    result = await importer.confirm_import(preview)

    assert result.completed_at is not None
    assert (result.new_purchase_count, result.skipped_row_count) == (2, 1)


async def test_code_issued_after_preview_prevents_every_write(importer, factory):
    preview = await importer.upload_rows(*ROWS)
    await factory.create_account_code(await factory.create_customer("C-9"), code="CARD0002")

    result = await importer.confirm_import(preview)

    assert await importer.list_errors(result) == [(4, "code", "code_taken", "C-9")]
    assert await factory.list_rows(Entitlement) == []


async def test_customer_created_during_confirmation_is_reused(importer, factory, run_before_write):
    run_before_write(factory.create_customer("C-1"))

    result = await importer.import_rows(*ROWS)

    assert result.completed_at is not None
    assert (result.new_purchase_count, result.new_customer_count) == (3, 2)


async def test_code_issued_during_confirmation_rolls_back_every_write(
    importer, factory, run_before_write
):
    customer = await factory.create_customer("C-9")
    run_before_write(factory.create_account_code(customer, code="CARD0002"))

    result = await importer.import_rows(*ROWS)

    assert await importer.list_errors(result) == [(4, "code", "code_taken", "C-9")]
    assert [row.id for row in await factory.list_rows(Customer)] == [customer.id]


async def test_catalogue_change_requires_second_confirmation(importer, factory):
    preview = await importer.upload_rows(*ROWS)
    await factory.create_preset(name_en="Wax", name_lt="Vaškas")

    first_result = await importer.confirm_import(preview)
    second_result = await importer.confirm_import(preview)

    assert first_result.completed_at is None
    assert second_result.completed_at is not None


async def test_other_organisation_cannot_confirm(importer, other_factory, upload_directory):
    preview = await importer.upload_rows(*ROWS)

    with pytest.raises(NotFoundError):
        await Importer(other_factory, upload_directory).confirm_import(preview)
