import asyncio

import pytest

from tests.support.back_office import (
    BackOfficeClient,
    get_field_errors,
    get_notices,
    get_table_rows,
)
from tests.support.requests import get_error, post_sign_in
from tikra.models import Administrator
from tikra.services.administrators import set_administrator_active

PASSWORD = "a-new-password"


@pytest.fixture
def operator_fields(factory):
    return {"display_name": "Ona", "login": "ona", "site_id": factory.site.id}


@pytest.fixture
def operator_path(factory):
    return f"/staff/operators/{factory.operator.id}"


async def test_added_operator_can_sign_in(back_office, anonymous_client, operator_fields):
    await back_office.submit_form("/staff/operators/new", password=PASSWORD, **operator_fields)

    assert (await post_sign_in(anonymous_client, "ona", PASSWORD)).status_code == 200


async def test_moved_operator_works_at_new_site(
    back_office, client, factory, operator_path, operator_fields
):
    site = await factory.create_site(name="Kaunas North")

    await back_office.submit_form(operator_path, **operator_fields | {"site_id": site.id})

    assert (await client.get("/me")).json()["site"]["name"] == "Kaunas North"


@pytest.mark.parametrize(
    ("login", "expected_message"),
    [
        ("TAKEN", "Another account already uses this."),
        ("ona@", "Enter an email address, such as name@example.com."),
        ("", "Fill in this field."),
    ],
)
async def test_invalid_login_is_refused(
    back_office, factory, operator_path, operator_fields, login, expected_message
):
    await factory.create_operator(login="taken")

    response = await back_office.submit_form(operator_path, **operator_fields | {"login": login})

    assert get_field_errors(response) == {"login": expected_message}


async def test_operator_signs_in_with_reset_password(back_office, client, factory, operator_path):
    await back_office.submit_form(f"{operator_path}/password", password=PASSWORD)

    assert (await post_sign_in(client, factory.operator.login, PASSWORD)).status_code == 200


async def test_disabled_operator_is_refused_at_next_request(back_office, client, operator_path):
    await back_office.submit_form(f"{operator_path}/disable")

    assert get_error(await client.get("/me")) == (403, "NOT_AUTHORISED")


async def test_enabled_operator_can_sign_in(back_office, anonymous_client, factory, operator_path):
    await factory.update_operator(factory.operator, active=False)

    await back_office.submit_form(f"{operator_path}/enable")

    assert (await post_sign_in(anonymous_client, factory.operator.login)).status_code == 200


async def test_added_administrator_is_listed(back_office):
    response = await back_office.submit_form(
        "/staff/administrators/new", email="Ona@example.com", password=PASSWORD, locale="lt"
    )

    assert get_table_rows(response)[1][:2] == ["ona@example.com", "Lietuvių"]


async def test_disabled_administrator_is_signed_out(back_office, create_client, factory):
    other_administrator = await factory.create_administrator()
    other_client = await BackOfficeClient.sign_in(create_client, factory, other_administrator)

    await back_office.submit_form(f"/staff/administrators/{other_administrator.id}/disable")

    assert (await other_client.get("/")).url.path == "/back-office/sign-in"


async def test_administrator_can_be_enabled_again(back_office, factory):
    other_administrator = await factory.create_administrator()
    await factory.call_as_actor(
        set_administrator_active, administrator_id=other_administrator.id, active=False
    )

    await back_office.submit_form(f"/staff/administrators/{other_administrator.id}/enable")

    assert (await factory.reload_row(other_administrator)).active


async def test_last_administrator_cannot_be_disabled(back_office, administrator):
    response = await back_office.submit_form(f"/staff/administrators/{administrator.id}/disable")

    assert get_notices(response) == ["The last active administrator cannot be disabled."]


async def test_concurrent_requests_cannot_disable_both_administrators(administrator, factory):
    administrators = [administrator, await factory.create_administrator()]

    await asyncio.gather(
        *(
            factory.call_as_actor(set_administrator_active, administrator_id=row.id, active=False)
            for row in administrators
        ),
        return_exceptions=True,
    )

    assert {row.active for row in await factory.list_rows(Administrator)} == {True, False}
