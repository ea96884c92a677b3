from datetime import UTC, date, datetime, timedelta

import pytest

from tests.support.factory import TIMEZONE
from tests.support.imports import build_row
from tests.support.requests import look_up_code
from tikra.models import AuditEvent, Customer, Entitlement
from tikra.services.catalogue import build_entitlement_input
from tikra.services.dates import get_last_included_date, get_local_date
from tikra.services.entitlements import build_entitlement

pytestmark = pytest.mark.usefixtures("preset")

# 10 January in Vilnius.
NOW = datetime(2027, 1, 9, 23, tzinfo=UTC)


def get_terms(entitlement):
    return (
        entitlement.total_uses,
        get_local_date(entitlement.valid_from, TIMEZONE).isoformat(),
        get_last_included_date(entitlement.valid_until, TIMEZONE).isoformat(),
    )


async def test_preview_writes_no_purchase(importer, factory):
    await importer.upload_rows(build_row())

    assert await factory.list_rows(Customer) == []


async def test_preview_counts_what_confirming_would_write(importer):
    await importer.import_rows(build_row("P-1", "C-1"))

    preview = await importer.upload_rows(
        build_row("P-1", "C-1"),
        build_row("P-2", "C-1", valid_from="2020-01-01"),
        build_row("P-3", "C-2", code="CARD0002"),
        build_row("P-4", "C-2", code="TICKET04", code_kind="ticket"),
    )

    assert (preview.row_count, preview.skipped_row_count) == (4, 1)
    assert (preview.new_purchase_count, preview.expired_purchase_count) == (3, 1)
    assert (preview.new_customer_count, preview.new_code_count) == (1, 2)


async def test_filled_cells_override_preset(importer, factory):
    await importer.import_rows(
        build_row("P-1"),
        build_row("P-2", uses=10),
        build_row("P-3", valid_from="2027-02-01"),
        build_row("P-4", valid_until="2027-01-10"),
        now=NOW,
    )

    assert {row.external_id: get_terms(row) for row in await factory.list_rows(Entitlement)} == {
        "P-1": (3, "2027-01-10", "2027-04-09"),
        "P-2": (10, "2027-01-10", "2027-04-09"),
        "P-3": (3, "2027-02-01", "2027-04-30"),
        "P-4": (3, "2027-01-10", "2027-01-10"),
    }


async def test_confirming_after_midnight_keeps_previewed_dates(importer, factory):
    preview = await importer.upload_rows(build_row(), now=NOW)

    await importer.confirm_import(preview, now=NOW + timedelta(days=1))

    [entitlement] = await factory.list_rows(Entitlement)
    assert get_terms(entitlement) == (3, "2027-01-10", "2027-04-09")


async def test_imported_subscription_equals_issued_one(importer, factory, subscription_preset):
    row = build_row(service="PLOVYKLOS  abonementas", uses=8, valid_from="2027-01-31")

    await importer.import_rows(row, now=NOW)

    [imported] = await factory.list_rows(Entitlement)
    data = build_entitlement_input(
        subscription_preset,
        external_id="P-1",
        customer_id=imported.customer_id,
        valid_from=date(2027, 1, 31),
        uses=8,
    )
    issued = build_entitlement(actor=factory.actor, data=data, now=NOW)
    assert imported.model_dump(exclude={"id"}) == issued.model_dump(exclude={"id"})


async def test_purchase_is_added_to_existing_customer(importer, factory):
    customer = await factory.create_customer("C-1")

    await importer.import_rows(build_row("P-1", "C-1"))

    assert [row.customer_id for row in await factory.list_rows(Entitlement)] == [customer.id]


async def test_imported_ticket_opens_its_own_purchase(importer, client):
    await importer.import_rows(
        build_row("P-1", "C-001", code="TICKET01", code_kind="ticket"),
        build_row("P-2", "C-002", code="TICKET02", code_kind="ticket"),
    )

    body = await look_up_code(client, "TICKET02")

    assert (body["outcome"], body["customer"]["label"]) == ("VALID", "•••002")
    assert [item["id"] for item in body["entitlements"]] == [body["ticketEntitlementId"]]


async def test_import_records_one_audit_event(importer, factory):
    earlier_events = await factory.list_rows(AuditEvent)

    await importer.import_rows(build_row("P-1", code="CARD0001"), build_row("P-2"))

    [event] = (await factory.list_rows(AuditEvent))[len(earlier_events) :]
    assert (event.action, event.subject_name) == ("purchases_imported", "purchases.csv")
    assert event.details == {
        "new_purchase_count": 2,
        "new_customer_count": 1,
        "new_code_count": 1,
        "skipped_row_count": 0,
    }


async def test_statement_count_does_not_grow_with_each_row(importer, factory, statements):
    rows = [build_row(f"P-{index}", f"C-{index}", code=f"CARD{index:04}") for index in range(1001)]
    statements.clear()

    await importer.import_rows(*rows)

    assert len(statements) < 40
    assert len(await factory.list_rows(Entitlement)) == len(rows)


async def test_one_invalid_row_prevents_every_write(importer, factory):
    result = await importer.import_rows(build_row("P-1"), build_row("P-2", uses="many"))

    assert result.completed_at is None
    assert await factory.list_rows(Customer) == []


async def test_every_error_is_listed_by_row_and_column(importer):
    preview = await importer.upload_rows(
        build_row("P-1", service="Polish", valid_from="03/04/2027", valid_until="2020-01-01"),
        [*build_row("P-2"), "surplus"],
        build_row("P-1", ""),
    )

    assert await importer.list_errors(preview) == [
        (2, "service", "unknown_service", None),
        (2, "valid_from", "ambiguous_date", None),
        (3, None, "too_many_cells", None),
        (4, "purchase_id", "duplicate_purchase", "2"),
        (4, "customer_id", "missing_value", None),
    ]


@pytest.mark.usefixtures("subscription_preset")
@pytest.mark.parametrize(
    ("cells", "expected_error"),
    [
        ({"valid_until": "2027-01-09"}, ("valid_until", "valid_until_too_early", "2027-01-10")),
        ({"valid_from": "2999-12-31"}, ("valid_from", "invalid_date", None)),
        (
            {"service": "Wash Club", "code": "TICKET01", "code_kind": "ticket"},
            ("code_kind", "ticket_not_allowed", None),
        ),
    ],
)
async def test_contradictory_row_is_an_error(importer, cells, expected_error):
    preview = await importer.upload_rows(build_row(**cells), now=NOW)

    assert await importer.list_errors(preview) == [(2, *expected_error)]


async def test_cell_with_nul_is_an_error(importer):
    preview = await importer.upload_rows(build_row("P-1\x00"))

    assert await importer.list_errors(preview) == [(2, "purchase_id", "invalid_text", None)]
