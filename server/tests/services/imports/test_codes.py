import pytest

from tests.support.imports import build_row
from tests.support.requests import look_up_code

pytestmark = pytest.mark.usefixtures("preset")

CODE = "CARD0001"


async def test_account_code_can_repeat_on_rows_of_its_customer(importer, client):
    await importer.import_rows(build_row("P-1", code=CODE), build_row("P-2", code="card-0001"))

    body = await look_up_code(client, CODE)

    assert (body["codeKind"], len(body["entitlements"])) == ("account", 2)


async def test_account_code_that_customer_already_has_is_accepted(importer, factory):
    await factory.create_account_code(await factory.create_customer("C-1"), code=CODE)

    result = await importer.import_rows(build_row("P-1", "C-1", code=CODE))

    assert result.completed_at is not None
    assert (result.new_purchase_count, result.new_code_count) == (1, 0)


async def test_revoked_account_code_stays_revoked(importer, factory):
    code = await factory.create_account_code(await factory.create_customer("C-1"), code=CODE)
    await factory.revoke_code(code)

    result = await importer.import_rows(build_row("P-1", "C-1", code=CODE))

    assert result.completed_at is not None
    assert (await factory.reload_row(code)).status == "revoked"


async def test_code_kind_without_code_issues_no_code(importer):
    result = await importer.import_rows(build_row(code_kind="ticket"))

    assert (result.new_purchase_count, result.new_code_count) == (1, 0)


@pytest.mark.parametrize(
    ("first_kind", "second_kind", "second_customer_id"),
    [
        ("account", "account", "C-2"),
        ("ticket", "ticket", "C-1"),
        ("account", "ticket", "C-1"),
        ("ticket", "account", "C-1"),
    ],
)
async def test_code_with_two_owners_in_file_is_a_duplicate(
    importer, first_kind, second_kind, second_customer_id
):
    preview = await importer.upload_rows(
        build_row("P-1", "C-1", code=CODE, code_kind=first_kind),
        build_row("P-2", second_customer_id, code="card 0001", code_kind=second_kind),
    )

    assert await importer.list_errors(preview) == [(3, "code", "duplicate_code", "2")]


@pytest.mark.parametrize(
    ("stored_kind", "kind", "customer_id"),
    [("account", "account", "C-2"), ("ticket", "ticket", "C-1"), ("account", "ticket", "C-1")],
)
async def test_code_of_another_owner_is_taken(importer, stored_kind, kind, customer_id):
    await importer.import_rows(build_row("P-1", "C-1", code=CODE, code_kind=stored_kind))

    preview = await importer.upload_rows(build_row("P-2", customer_id, code=CODE, code_kind=kind))

    assert await importer.list_errors(preview) == [(2, "code", "code_taken", "C-1")]


async def test_code_of_other_organisation_is_taken_without_naming_owner(importer, other_factory):
    await other_factory.create_account_code(await other_factory.create_customer("C-1"), code=CODE)

    preview = await importer.upload_rows(build_row("P-1", "C-1", code=CODE))

    assert await importer.list_errors(preview) == [(2, "code", "code_taken", None)]
