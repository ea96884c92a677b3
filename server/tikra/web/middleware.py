"""Pure ASGI middleware, which costs less per request than BaseHTTPMiddleware."""

import asyncio
import secrets
import time
from collections.abc import Callable
from http import HTTPStatus

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import Response
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# Just below the phone app's 10 s timeout.
REQUEST_TIMEOUT_SECONDS = 9

logger = structlog.get_logger()


class RequestContextMiddleware:
    """Gives each request an id and a log line, and forbids caching by default."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()

        async def send_with_context(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.setdefault("Cache-Control", "no-store")
                headers.append("X-Request-Id", request_id)
                # The query string is left out, because it can hold a customer's code.
                logger.info(
                    "request",
                    method=scope["method"],
                    path=scope["path"],
                    status=message["status"],
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
            await send(message)

        await self.app(scope, receive, send_with_context)


class BodySizeLimitMiddleware:
    """Raises a 413 that the application's own exception handler renders.

    FastAPI's max_body_size option always answers in plain text.
    """

    def __init__(self, app: ASGIApp, max_bytes: int) -> None:
        self.app = app
        self.max_bytes = max_bytes

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        received_bytes = 0

        async def receive_with_limit() -> Message:
            nonlocal received_bytes
            self._check_size(int(Headers(scope=scope).get("Content-Length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            self._check_size(received_bytes)
            return message

        await self.app(scope, receive_with_limit, send)

    def _check_size(self, byte_count: int) -> None:
        if byte_count > self.max_bytes:
            raise HTTPException(
                HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                f"The request body must not exceed {self.max_bytes} bytes",
            )


class DeadlineMiddleware:
    """Sends build_response's result if the application has not responded in time.

    The application runs in its own task, because psycopg can take another 10 s to cancel a
    query on a database that has stopped responding.
    """

    def __init__(
        self,
        app: ASGIApp,
        build_response: Callable[[Request], Response],
        exempt_path_prefixes: tuple[str, ...] = (),
    ) -> None:
        self.app = app
        self.build_response = build_response
        self.exempt_path_prefixes = exempt_path_prefixes

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["path"].startswith(self.exempt_path_prefixes):
            await self.app(scope, receive, send)
            return

        has_responded = False

        async def send_and_record(message: Message) -> None:
            nonlocal has_responded
            has_responded = True
            await send(message)

        task = asyncio.ensure_future(self.app(scope, receive, send_and_record))
        await asyncio.wait([task], timeout=REQUEST_TIMEOUT_SECONDS)
        if task.done() or has_responded:
            await task
        else:
            task.cancel()
            await self.build_response(Request(scope))(scope, receive, send)
