import json

import pytest
from httpx2 import AsyncClient

from dev.server_process import run_server_process
from tests.support.factory import PASSWORD
from tests.support.requests import look_up_code, post_sign_in


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


@pytest.fixture
async def server_client(settings, log_path):
    with run_server_process(settings, log_path=log_path) as server:
        async with AsyncClient(base_url=server.base_url) as client:
            yield client


async def test_log_holds_no_code_token_or_password(server_client, factory, log_path):
    code = await factory.create_account_code()
    token = (await post_sign_in(server_client, factory.operator.login)).json()["token"]
    server_client.headers["Authorization"] = f"Bearer {token}"

    await look_up_code(server_client, code.code)

    log = log_path.read_text()
    assert "/lookup" in log
    assert [secret for secret in (code.code, token, PASSWORD) if secret in log] == []


async def test_request_is_logged_as_json_with_its_id(server_client, log_path):
    response = await server_client.get("/me")

    entry = json.loads(log_path.read_text().splitlines()[-1])
    assert entry["request_id"] == response.headers["X-Request-Id"]
    assert (entry["method"], entry["path"], entry["status"]) == ("GET", "/me", 401)
