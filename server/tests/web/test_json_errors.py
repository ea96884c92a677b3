import pytest

from tests.support.requests import get_error
from tikra.web.json_api import MAX_JSON_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"{", id="truncated"),
        pytest.param(b'{"login": "\xff"}', id="invalid-utf-8"),
        pytest.param(b'{"login": NaN, "password": "x"}', id="nan"),
        pytest.param(b'{"login": "a\\u0000", "password": "x"}', id="nul"),
        pytest.param(b'{"login": "a", "password": "\\ud800"}', id="surrogate-in-value"),
        pytest.param(b'{"login": "a", "password": "x", "\\ud800": 1}', id="surrogate-in-key"),
        pytest.param(b"[" * 20_000, id="deeply-nested"),
    ],
)
async def test_malformed_body_is_validation_error(anonymous_client, content):
    response = await anonymous_client.post("/auth/sign-in", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "VALIDATION_ERROR")


async def test_unknown_path_is_not_found(anonymous_client):
    assert get_error(await anonymous_client.post("/auth/sign-up")) == (404, "NOT_FOUND")


async def test_wrong_method_is_not_allowed(anonymous_client):
    assert get_error(await anonymous_client.delete("/lookup")) == (405, "METHOD_NOT_ALLOWED")


async def test_oversized_body_is_refused_before_it_is_read(anonymous_client):
    read_chunks = []

    async def stream_body():
        read_chunks.append(b"{}")
        yield b"{}"

    headers = JSON_HEADERS | {"Content-Length": str(MAX_JSON_BODY_BYTES + 1)}
    response = await anonymous_client.post("/auth/sign-in", content=stream_body(), headers=headers)

    assert get_error(response) == (413, "PAYLOAD_TOO_LARGE")
    assert read_chunks == []


async def test_chunked_body_is_refused_at_limit(anonymous_client):
    async def stream_body():
        yield b" " * MAX_JSON_BODY_BYTES
        yield b"{}"

    response = await anonymous_client.post(
        "/auth/sign-in", content=stream_body(), headers=JSON_HEADERS
    )

    assert get_error(response) == (413, "PAYLOAD_TOO_LARGE")
