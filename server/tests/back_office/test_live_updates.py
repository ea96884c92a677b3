"""The socket is served by a child process, while this process makes the changes."""

import asyncio
from contextlib import ExitStack, suppress

import pytest
from websockets import ConnectionClosed, InvalidStatus
from websockets.asyncio.client import connect
from websockets.frames import CloseCode

from dev.server_process import run_server_process
from tests.support.requests import post_redemption
from tikra.services.redemption_events import publish_redemption_event
from tikra.services.tokens import TokenKind

TIMEOUT_SECONDS = 30
BURST_SIZE = 200


@pytest.fixture(scope="module")
def server(settings, tmp_path_factory):
    with run_server_process(settings, log_path=tmp_path_factory.mktemp("live") / "log") as server:
        yield server


@pytest.fixture
def session_cookie(back_office):
    return back_office.http_client.cookies["tikra_session"]


def open_socket(server, session_cookie, **options):
    return connect(
        server.base_url.replace("http", "ws") + "/back-office/live",
        additional_headers={"Cookie": f"tikra_session={session_cookie}"},
        proxy=None,
        **{"origin": server.base_url} | options,
    )


async def receive_message(socket):
    return await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS)


async def get_close_code(socket):
    """Return the close code, and fail if a message arrives first."""
    with pytest.raises(ConnectionClosed) as raised:
        await receive_message(socket)
    return raised.value.rcvd.code


async def open_live_socket(server, session_cookie):
    """Reconnect, as the page does, until the first message shows that the server is listening."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            socket = await open_socket(server, session_cookie)
            with suppress(ConnectionClosed):
                await socket.recv()
                return socket


@pytest.fixture
async def socket(server, session_cookie):
    async with await open_live_socket(server, session_cookie) as socket:
        yield socket


async def test_redemption_on_another_process_is_announced(socket, client, factory):
    await post_redemption(client, await factory.create_entitlement())

    assert await receive_message(socket) == "changed"


async def test_reversal_on_another_process_is_announced(socket, back_office, factory):
    redemption = await factory.create_redemption()

    await back_office.submit_form(f"/redemptions/{redemption.id}/reverse", reason="Mistake")

    assert await receive_message(socket) == "changed"


async def test_other_organisations_redemption_is_not_announced(
    socket, create_client, other_factory
):
    other_client = create_client(await other_factory.create_token(other_factory.operator))

    await post_redemption(other_client, await other_factory.create_entitlement())

    assert await receive_message(socket) == "heartbeat"


async def test_burst_of_events_is_combined(socket, database, factory):
    await asyncio.gather(
        *(
            publish_redemption_event(database, organisation_id=factory.organisation.id)
            for _ in range(BURST_SIZE)
        )
    )

    message_count = 0
    while await receive_message(socket) == "changed":
        message_count += 1
    assert 1 <= message_count < BURST_SIZE / 10


async def test_idle_socket_closes_when_session_ends(socket, back_office):
    await back_office.submit_form("/sign-out")

    assert await get_close_code(socket) == CloseCode.POLICY_VIOLATION


async def test_socket_refuses_anonymous_caller(server):
    async with open_socket(server, session_cookie="") as socket:
        assert await get_close_code(socket) == CloseCode.POLICY_VIOLATION


@pytest.mark.parametrize("kind", TokenKind)
async def test_socket_refuses_operator(server, factory, kind):
    async with open_socket(server, await factory.create_token(factory.operator, kind)) as socket:
        assert await get_close_code(socket) == CloseCode.POLICY_VIOLATION


@pytest.mark.parametrize("origin", ["https://other.test", "http://127.0.0.1", "null", None])
async def test_socket_refuses_other_origin(server, session_cookie, origin):
    with pytest.raises(InvalidStatus, match="HTTP 403"):
        await open_socket(server, session_cookie, origin=origin)


class TestDatabaseOutage:
    @pytest.fixture
    async def server(self, settings, proxy, tmp_path):
        """Start and stop in a thread, because the proxy needs this event loop meanwhile."""
        proxied_settings = settings.model_copy(update={"database_url": proxy.database_url})
        stack = ExitStack()
        process = run_server_process(proxied_settings, log_path=tmp_path / "log")
        yield await asyncio.to_thread(stack.enter_context, process)
        await asyncio.to_thread(stack.close)

    async def test_socket_asks_client_to_reconnect(self, socket, proxy):
        proxy.drop_connections()

        assert await get_close_code(socket) == CloseCode.TRY_AGAIN_LATER
