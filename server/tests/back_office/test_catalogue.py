import pytest

from tests.support.back_office import get_field_errors, get_heading, get_table_rows, get_texts

FIELDS = {
    "name_en": "Coffee",
    "name_lt": "Kava",
    "kind": "subscription",
    "uses": "20",
    "period_interval": "month",
    "validity_count": "12",
    "validity_unit": "month",
}


@pytest.mark.parametrize(
    ("fields", "expected_cells"),
    [
        ({}, ["Subscription", "20 uses a month", "12 months"]),
        ({"uses": "", "validity_unit": "week"}, ["Subscription", "Unlimited", "12 weeks"]),
        ({"kind": "one_time", "uses": "1"}, ["One-time", "1 use", "12 months"]),
    ],
)
async def test_added_service_is_described_in_list(back_office, fields, expected_cells):
    response = await back_office.submit_form("/services/new", **FIELDS | fields)

    assert get_table_rows(response) == [["Coffee Kava", *expected_cells]]


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"kind": "one_time", "uses": ""}, {"uses": "Fill in this field."}),
        ({"uses": "twenty"}, {"uses": "Enter a whole number."}),
        ({"validity_count": "1001"}, {"validity_count": "Enter 1000 or less."}),
        ({"name_lt": "ž" * 121}, {"name_lt": "Use at most 120 characters."}),
    ],
)
async def test_invalid_service_is_refused(back_office, fields, expected_errors):
    response = await back_office.submit_form("/services/new", **FIELDS | fields)

    assert get_field_errors(response) == expected_errors


async def test_edit_changes_service(back_office, factory):
    preset = await factory.create_preset()

    await back_office.submit_form(f"/services/{preset.id}", **FIELDS)

    stored = await factory.reload_row(preset)
    assert (stored.name_en, stored.uses) == ("Coffee", 20)


async def test_renaming_to_taken_name_changes_nothing(back_office, factory):
    preset = await factory.create_preset()
    await factory.create_preset(name_en="Coffee", name_lt="Kavutė")

    response = await back_office.submit_form(f"/services/{preset.id}", **FIELDS)

    assert get_field_errors(response) == {"name_en": "Another service already has this name."}
    assert get_heading(response) == "Premium car wash"


async def test_deleted_service_leaves_catalogue(back_office, factory):
    preset = await factory.create_preset()

    response = await back_office.submit_form(f"/services/{preset.id}/delete")

    assert get_texts(response, ".empty-state-title") == ["The catalogue is empty"]
