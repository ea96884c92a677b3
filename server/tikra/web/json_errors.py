"""Turns every failure of a JSON API into an {errorCode, message} response."""

from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from tikra.database import DATABASE_UNAVAILABLE_ERRORS
from tikra.errors import ErrorCode, TikraError
from tikra.services.input_fields import convert_to_json_name
from tikra.web.schemas import ErrorResponse

HTTP_STATUSES = {
    ErrorCode.WRONG_CREDENTIALS: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_TOKEN: HTTPStatus.UNAUTHORIZED,
    ErrorCode.ACCOUNT_DISABLED: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_AUTHORISED: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.CONFLICT: HTTPStatus.CONFLICT,
    ErrorCode.PAYLOAD_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.VALIDATION_ERROR: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.TOO_MANY_ATTEMPTS: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}

# The statuses of the HTTPExceptions that routing and body parsing raise.
_FRAMEWORK_ERROR_CODES: dict[int, ErrorCode] = {
    HTTPStatus.BAD_REQUEST: ErrorCode.VALIDATION_ERROR,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}

logger = structlog.get_logger()


def declare_errors(*error_codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return the responses argument that documents error_codes in OpenAPI."""
    return {
        HTTP_STATUSES[error_code].value: {"model": ErrorResponse, "description": error_code.value}
        for error_code in error_codes
    }


def add_json_error_handlers(app: FastAPI) -> None:
    app.exception_handler(TikraError)(_handle_tikra_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_framework_error)
    for error_class in DATABASE_UNAVAILABLE_ERRORS:
        app.exception_handler(error_class)(_handle_database_error)
    app.exception_handler(Exception)(_handle_unexpected_error)


def build_unavailable_response(_request: Request) -> JSONResponse:
    return _build_error_response(
        ErrorCode.SERVICE_UNAVAILABLE,
        "The server or its database is unavailable; retry the request",
    )


def _build_error_response(error_code: ErrorCode, message: str) -> JSONResponse:
    status = HTTP_STATUSES[error_code]
    body = ErrorResponse(error_code=error_code, message=message)
    headers = {"WWW-Authenticate": "Bearer"} if status is HTTPStatus.UNAUTHORIZED else None
    return JSONResponse(body.model_dump(by_alias=True), status.value, headers)


async def _handle_tikra_error(_request: Request, error: TikraError) -> JSONResponse:
    return _build_error_response(error.error_code, str(error))


async def _handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    """Name each invalid field. FastAPI's own handler would echo the input, passwords included."""
    problems = [f"{_format_location(detail['loc'])}: {detail['msg']}" for detail in error.errors()]
    return _build_error_response(ErrorCode.VALIDATION_ERROR, "; ".join(problems))


def _format_location(location: tuple[int | str, ...]) -> str:
    """Pydantic reports an omitted field that has a default under its Python name."""
    return ".".join(convert_to_json_name(str(part)) for part in location)


async def _handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
    response = _build_error_response(_FRAMEWORK_ERROR_CODES[error.status_code], error.detail)
    response.headers.update(error.headers or {})
    return response


async def _handle_database_error(request: Request, error: Exception) -> JSONResponse:
    logger.error("database_unavailable", error=str(error))
    return build_unavailable_response(request)


async def _handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    """Starlette re-raises the exception afterwards, and uvicorn logs it."""
    return _build_error_response(ErrorCode.INTERNAL_ERROR, "An unexpected error occurred")
