import asyncio
from collections import Counter
from datetime import timedelta
from unittest.mock import patch

import pytest

from tests.support.factory import get_now
from tests.support.requests import get_error, post_sign_in
from tikra.services.passwords import PASSWORD_CONTEXT


async def post_wrong_passwords(client, login, count):
    return await asyncio.gather(*(post_sign_in(client, login, "wrong") for _ in range(count)))


async def test_sign_in_returns_working_token(anonymous_client, create_client, factory):
    response = await post_sign_in(anonymous_client, factory.operator.login)

    profile = await create_client(response.json()["token"]).get("/me")
    assert profile.json() == response.json()["operator"]


async def test_login_is_trimmed_and_case_insensitive(anonymous_client, factory):
    await factory.create_operator(login="ruta@example.com")

    response = await post_sign_in(anonymous_client, "  Ruta@Example.COM ")

    assert response.status_code == 200


async def test_login_with_at_sign_must_be_email(anonymous_client):
    response = await post_sign_in(anonymous_client, "ruta@")

    assert get_error(response) == (422, "VALIDATION_ERROR")


@pytest.mark.parametrize(
    ("password", "attempt"),
    [
        pytest.param("correct password", "wrong password", id="different"),
        pytest.param(" padded password ", "padded password", id="not-trimmed"),
        pytest.param("ž" * 40 + "a", "ž" * 40 + "b", id="not-truncated"),
        pytest.param("password", "password\x00", id="nul"),
    ],
)
async def test_wrong_password_is_refused(anonymous_client, factory, password, attempt):
    operator = await factory.create_operator(password=password)

    response = await post_sign_in(anonymous_client, operator.login, attempt)

    assert get_error(response) == (401, "WRONG_CREDENTIALS")


@pytest.mark.usefixtures("database")
async def test_unknown_login_costs_a_password_verification(anonymous_client):
    with patch.object(PASSWORD_CONTEXT, "dummy_verify") as dummy_verify:
        response = await post_sign_in(anonymous_client, "nobody")

    assert get_error(response) == (401, "WRONG_CREDENTIALS")
    dummy_verify.assert_called_once()


async def test_administrator_cannot_sign_in_to_app(anonymous_client, factory):
    administrator = await factory.create_administrator()

    response = await post_sign_in(anonymous_client, administrator.login)

    assert get_error(response) == (401, "WRONG_CREDENTIALS")


async def test_disabled_account_is_reported_with_correct_password(anonymous_client, factory):
    operator = await factory.create_operator(active=False)

    response = await post_sign_in(anonymous_client, operator.login)

    assert get_error(response) == (403, "ACCOUNT_DISABLED")


async def test_disabled_account_is_not_revealed_with_wrong_password(anonymous_client, factory):
    operator = await factory.create_operator(active=False)

    response = await post_sign_in(anonymous_client, operator.login, "wrong")

    assert get_error(response) == (401, "WRONG_CREDENTIALS")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(9, 200), (10, 429)])
async def test_tenth_failure_blocks_correct_password(
    anonymous_client, factory, failure_count, expected_status
):
    await post_wrong_passwords(anonymous_client, factory.operator.login, failure_count)

    response = await post_sign_in(anonymous_client, factory.operator.login)

    assert response.status_code == expected_status


async def test_parallel_attempts_cannot_exceed_failure_limit(anonymous_client, factory):
    responses = await post_wrong_passwords(anonymous_client, factory.operator.login, 25)

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 15}


async def test_throttle_does_not_affect_other_ip_address(anonymous_client, create_client, factory):
    await post_wrong_passwords(anonymous_client, factory.operator.login, 10)

    response = await post_sign_in(create_client(ip_address="127.0.0.2"), factory.operator.login)

    assert response.status_code == 200


async def test_throttle_does_not_affect_other_login(anonymous_client, factory):
    await post_wrong_passwords(anonymous_client, "someone-else", 10)

    response = await post_sign_in(anonymous_client, factory.operator.login)

    assert response.status_code == 200


async def test_throttle_ends_after_15_minutes(anonymous_client, factory, time_machine):
    await post_wrong_passwords(anonymous_client, factory.operator.login, 10)
    time_machine.move_to(get_now() + timedelta(minutes=15))

    response = await post_sign_in(anonymous_client, factory.operator.login)

    assert response.status_code == 200
