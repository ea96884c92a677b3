from datetime import timedelta

import pytest

from tests.support.factory import get_now
from tests.support.requests import get_error, post_sign_in


@pytest.fixture
async def tokens(anonymous_client, factory):
    return (await post_sign_in(anonymous_client, factory.operator.login)).json()


@pytest.fixture
def client(create_client, tokens):
    return create_client(tokens["token"])


async def post_refresh(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def post_sign_out(client, tokens):
    return await client.post("/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 401)])
async def test_access_token_lasts_15_minutes(client, time_machine, minutes, expected_status):
    time_machine.move_to(get_now() + timedelta(minutes=minutes))

    assert (await client.get("/me")).status_code == expected_status


async def test_refresh_returns_working_access_token(client, create_client, tokens, time_machine):
    time_machine.move_to(get_now() + timedelta(days=13))

    response = await post_refresh(client, tokens["refreshToken"])

    assert (await create_client(response.json()["token"]).get("/me")).status_code == 200


async def test_refresh_can_be_repeated_after_lost_response(client, tokens):
    await post_refresh(client, tokens["refreshToken"])

    assert (await post_refresh(client, tokens["refreshToken"])).status_code == 200


async def test_refresh_does_not_extend_session_beyond_14_days(client, tokens, time_machine):
    time_machine.move_to(get_now() + timedelta(days=13))
    refreshed_tokens = (await post_refresh(client, tokens["refreshToken"])).json()
    time_machine.shift(timedelta(days=1))

    response = await post_refresh(client, refreshed_tokens["refreshToken"])

    assert get_error(response) == (401, "INVALID_TOKEN")


async def test_access_token_is_not_accepted_as_refresh_token(client, tokens):
    assert get_error(await post_refresh(client, tokens["token"])) == (401, "INVALID_TOKEN")


async def test_sign_out_invalidates_access_token(client, tokens):
    response = await post_sign_out(client, tokens)

    assert response.status_code == 204
    assert get_error(await client.get("/me")) == (401, "INVALID_TOKEN")


async def test_sign_out_invalidates_refresh_token(client, tokens):
    await post_sign_out(client, tokens)

    assert get_error(await post_refresh(client, tokens["refreshToken"])) == (401, "INVALID_TOKEN")


async def test_sign_out_keeps_session_on_other_phone(client, create_client, factory, tokens):
    other_client = create_client(await factory.create_token(factory.operator))

    await post_sign_out(client, tokens)

    assert (await other_client.get("/me")).status_code == 200


async def test_password_change_ends_session(client, factory):
    await factory.update_operator(factory.operator, password="a new password")

    assert get_error(await client.get("/me")) == (401, "INVALID_TOKEN")


async def test_disabled_operator_is_not_authorised(client, factory):
    await factory.update_operator(factory.operator, active=False)

    assert get_error(await client.get("/me")) == (403, "NOT_AUTHORISED")


async def test_disabled_operator_cannot_refresh(client, factory, tokens):
    await factory.update_operator(factory.operator, active=False)

    assert get_error(await post_refresh(client, tokens["refreshToken"])) == (403, "NOT_AUTHORISED")


async def test_enabling_operator_does_not_restore_old_session(client, factory):
    await factory.update_operator(factory.operator, active=False)

    await factory.update_operator(factory.operator, active=True)

    assert get_error(await client.get("/me")) == (401, "INVALID_TOKEN")
