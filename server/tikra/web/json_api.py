"""The set-up that the staff API and the integration API share."""

from typing import Annotated

from fastapi import Depends, FastAPI
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tikra.errors import ErrorCode, InvalidTokenError
from tikra.web.json_errors import (
    add_json_error_handlers,
    build_unavailable_response,
    declare_errors,
)
from tikra.web.middleware import BodySizeLimitMiddleware, DeadlineMiddleware

MAX_JSON_BODY_BYTES = 64 * 1024

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_bearer_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    if credentials is None:
        raise InvalidTokenError("The Authorization header must hold a bearer token")
    return credentials.credentials


def create_json_api(*, title: str) -> FastAPI:
    app = FastAPI(
        title=title,
        version="1",
        # The documentation pages would load scripts from another host.
        docs_url=None,
        redoc_url=None,
        redirect_slashes=False,
        generate_unique_id_function=lambda route: route.name,
        responses=declare_errors(
            ErrorCode.PAYLOAD_TOO_LARGE,
            ErrorCode.VALIDATION_ERROR,
            ErrorCode.INTERNAL_ERROR,
            ErrorCode.SERVICE_UNAVAILABLE,
        ),
    )
    app.add_middleware(BodySizeLimitMiddleware, max_bytes=MAX_JSON_BODY_BYTES)
    app.add_middleware(DeadlineMiddleware, build_response=build_unavailable_response)
    add_json_error_handlers(app)
    return app
