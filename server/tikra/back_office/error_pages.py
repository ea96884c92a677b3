"""Turns every failure into a page or a redirect."""

from http import HTTPStatus
from urllib.parse import urlencode

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from tikra.back_office.cookies import Cookie, delete_cookie
from tikra.back_office.flash import build_redirect
from tikra.back_office.locales import get_request_translator
from tikra.back_office.paths import OVERVIEW_PATH, SIGN_IN_PATH, get_path_with_query
from tikra.back_office.templating import render_page
from tikra.database import DATABASE_UNAVAILABLE_ERRORS
from tikra.errors import InvalidTokenError, NotAuthorisedError, NotFoundError
from tikra.services.form_submissions import RepeatedSubmissionError

logger = structlog.get_logger()


def add_error_pages(app: FastAPI) -> None:
    app.exception_handler(InvalidTokenError)(_redirect_to_sign_in)
    app.exception_handler(NotAuthorisedError)(_redirect_to_sign_in)
    app.exception_handler(RepeatedSubmissionError)(_handle_repeated_submission)
    app.exception_handler(NotFoundError)(_handle_not_found)
    # Handlers declare only path and query parameters, so this error means a malformed URL.
    app.exception_handler(RequestValidationError)(_handle_not_found)
    app.exception_handler(HTTPException)(_handle_http_error)
    for error_class in DATABASE_UNAVAILABLE_ERRORS:
        app.exception_handler(error_class)(_handle_database_error)
    app.exception_handler(Exception)(_handle_unexpected_error)


def render_unavailable_page(request: Request) -> Response:
    return _render_error_page(request, HTTPStatus.SERVICE_UNAVAILABLE)


def _render_error_page(request: Request, status_code: int) -> Response:
    variables = {"status_code": int(status_code)}
    return render_page(
        request, "error.html", get_request_translator(request), variables, status_code
    )


async def _redirect_to_sign_in(request: Request, _error: Exception) -> Response:
    path = SIGN_IN_PATH
    if request.method == "GET" and request.url.path != OVERVIEW_PATH:
        path += "?" + urlencode({"next": get_path_with_query(request)})
    if Cookie.SESSION not in request.cookies:
        return build_redirect(request, path)
    message = get_request_translator(request).gettext("Your session has ended. Sign in again.")
    response = build_redirect(request, path, message, level="info")
    delete_cookie(response, Cookie.SESSION)
    return response


async def _handle_repeated_submission(request: Request, error: RepeatedSubmissionError) -> Response:
    message = get_request_translator(request).gettext("Already saved. Nothing was done twice.")
    return build_redirect(request, error.redirect_path or OVERVIEW_PATH, message, level="info")


async def _handle_not_found(request: Request, _error: Exception) -> Response:
    return _render_error_page(request, HTTPStatus.NOT_FOUND)


async def _handle_http_error(request: Request, error: HTTPException) -> Response:
    response = _render_error_page(request, error.status_code)
    response.headers.update(error.headers or {})
    return response


async def _handle_database_error(request: Request, error: Exception) -> Response:
    logger.error("database_unavailable", error=str(error))
    return render_unavailable_page(request)


async def _handle_unexpected_error(request: Request, _error: Exception) -> Response:
    """Starlette re-raises the exception afterwards, and uvicorn logs it."""
    return _render_error_page(request, HTTPStatus.INTERNAL_SERVER_ERROR)
