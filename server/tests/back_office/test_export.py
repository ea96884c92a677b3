import codecs
from datetime import date, datetime

from tests.support.back_office import get_link, parse_csv
from tests.support.back_office_routes import create_path_rows


async def test_export_describes_redemption_in_local_time(back_office, factory):
    customer = await factory.create_customer("C-1")
    entitlement = await factory.create_entitlement(customer, valid_from=date(2026, 2, 1))
    created_at = datetime.fromisoformat("2026-01-08T22:30:05Z")
    redemption = await factory.create_redemption(entitlement, now=created_at)

    response = await back_office.get("/redemptions/export")

    assert parse_csv(response) == [
        {
            "Date": "2026-01-09",
            "Time": "00:30:05",
            "Service": "Premium car wash",
            "Customer": "C-1",
            "Staff": "Test Operator",
            "Site": "Vilnius Central",
            "Status": "Rejected",
            "Reason": "not yet valid",
            "Reversed at": "",
            "Redemption ID": str(redemption.id),
        }
    ]


async def test_export_link_carries_filters_on_screen(back_office, factory):
    await factory.create_redemption()
    await factory.reverse_redemption(await factory.create_redemption())
    list_page = await back_office.get("/redemptions", status="reversed")

    response = await back_office.get(get_link(list_page, "Export CSV"))

    assert [row["Reason"] for row in parse_csv(response)] == ["Redeemed by mistake"]


async def test_lithuanian_export_has_byte_order_mark_and_semicolons(back_office, factory):
    await factory.create_redemption()
    await back_office.submit_form("/account/language?locale=lt")

    response = await back_office.get("/redemptions/export")

    assert response.content.startswith(codecs.BOM_UTF8)
    assert parse_csv(response, ";")[0]["Paslauga"] == "Aukščiausios klasės plovimas"


async def test_no_exported_cell_is_formula(back_office, factory):
    ids = await create_path_rows(factory, "=1+1")
    await back_office.submit_form(f"/redemptions/{ids['redemption_id']}/reverse", reason="=1+1")

    [row] = parse_csv(await back_office.get("/redemptions/export"))

    assert {row[name] for name in ("Service", "Customer", "Staff", "Site", "Reason")} == {"'=1+1"}
