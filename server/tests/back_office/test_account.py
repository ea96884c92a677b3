import pytest

from tests.support.back_office import BackOfficeClient, get_field_errors, get_heading, get_notices
from tests.support.factory import PASSWORD
from tikra.services.passwords import verify_password

NEW_PASSWORD = " new password "


async def change_password(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    return await client.submit_form(
        "/account/password", current_password=current_password, new_password=new_password
    )


async def test_new_password_is_stored_untrimmed(back_office, factory, administrator):
    await change_password(back_office)

    stored = await factory.reload_row(administrator)
    assert await verify_password(NEW_PASSWORD, stored.password_hash)


async def test_password_change_needs_current_password(back_office):
    response = await change_password(back_office, current_password="wrong-password")

    assert get_field_errors(response) == {"current_password": "This is not your current password."}


async def test_short_password_is_refused(back_office):
    response = await change_password(back_office, new_password="short")

    assert get_field_errors(response) == {"new_password": "Use at least 8 characters."}


async def test_password_change_keeps_this_browser_signed_in(back_office):
    response = await change_password(back_office)

    assert (get_heading(response), get_notices(response)) == ("My account", ["Password changed."])


async def test_password_change_ends_other_sessions(
    back_office, create_client, factory, administrator
):
    other_client = await BackOfficeClient.sign_in(create_client, factory, administrator)

    await change_password(back_office)

    assert (await other_client.get("/")).url.path == "/back-office/sign-in"


@pytest.mark.parametrize(
    ("fields", "expected_value"), [({"daily_summary_enabled": "y"}, True), ({}, False)]
)
async def test_daily_summary_follows_checkbox(
    back_office, factory, administrator, fields, expected_value
):
    await back_office.submit_form("/account", locale="en", daily_summary_enabled="y")

    await back_office.submit_form("/account", locale="en", **fields)

    assert (await factory.reload_row(administrator)).daily_summary_enabled is expected_value


async def test_language_switch_returns_to_same_page(back_office):
    response = await back_office.submit_form("/account/language?locale=lt&next=/back-office/staff")

    assert get_heading(response) == "Darbuotojai"
