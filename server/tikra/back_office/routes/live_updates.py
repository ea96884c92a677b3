"""The WebSocket that tells the Overview when to reload its content."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status

from tikra.back_office.dependencies import get_session_id
from tikra.database import DATABASE_UNAVAILABLE_ERRORS
from tikra.errors import InvalidTokenError, NotAuthorisedError
from tikra.services.redemption_listener import RedemptionListener
from tikra.services.sessions import authenticate_administrator
from tikra.web.dependencies import get_now, get_resources

# The events that arrive within this time after a message are combined into one.
MIN_MESSAGE_INTERVAL_SECONDS = 0.5
HEARTBEAT_INTERVAL_SECONDS = 5

router = APIRouter()


@router.websocket("/live")
async def stream_updates(websocket: WebSocket) -> None:
    """Send "changed" on connection and after each change, and otherwise "heartbeat".

    Close code 1008 means that the session has ended, and 1013 that the client should reconnect.
    """
    if not _is_same_origin(websocket):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return
    await websocket.accept()
    async with asyncio.TaskGroup() as task_group:
        sender_task = task_group.create_task(_send_until_closed(websocket))
        # The client sends nothing, so this returns when either side closes the connection.
        await websocket.receive()
        sender_task.cancel()


def _is_same_origin(websocket: WebSocket) -> bool:
    host = websocket.headers.get("Host")
    return websocket.headers.get("Origin") in {f"https://{host}", f"http://{host}"}


async def _send_until_closed(websocket: WebSocket) -> None:
    with suppress(WebSocketDisconnect):
        try:
            await _send_messages(websocket)
        except (InvalidTokenError, NotAuthorisedError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
        except (ConnectionError, *DATABASE_UNAVAILABLE_ERRORS):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _send_messages(websocket: WebSocket) -> None:
    """Check the session before each message."""
    listener: RedemptionListener = websocket.app.state.redemption_listener
    with listener.subscribe(await _authenticate_session(websocket)) as change_event:
        change_event.set()
        while listener.is_connected:
            message = "changed" if change_event.is_set() else "heartbeat"
            change_event.clear()
            await websocket.send_text(message)
            await asyncio.sleep(MIN_MESSAGE_INTERVAL_SECONDS)
            with suppress(TimeoutError):
                await asyncio.wait_for(change_event.wait(), HEARTBEAT_INTERVAL_SECONDS)
            await _authenticate_session(websocket)
    raise ConnectionError("The redemption listener has no database connection")


async def _authenticate_session(websocket: WebSocket) -> UUID:
    """Return the organisation id of the session, or raise if the session has ended."""
    session_id = await get_session_id(websocket)
    resources = await get_resources(websocket)
    async with resources.database.create_read_session() as session:
        context = await authenticate_administrator(
            session, session_id=session_id, now=await get_now()
        )
    return context.organisation.id
