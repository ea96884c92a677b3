"""CSRF tokens: an HMAC of the session cookie or, before sign-in, of a random cookie."""

import hmac
from http import HTTPStatus

from fastapi import HTTPException, Request
from starlette.datastructures import FormData

from tikra.back_office.cookies import Cookie, get_settings


def build_csrf_token(request: Request, cookie_value: str) -> str:
    key = get_settings(request).secret_key.get_secret_value()
    return hmac.new(key.encode(), f"csrf {cookie_value}".encode(), "sha256").hexdigest()


def check_csrf_token(request: Request, form_data: FormData, *, cookie: Cookie) -> None:
    cookie_value = request.cookies.get(cookie)
    token = str(form_data.get("csrf_token"))
    if not (
        cookie_value
        and token.isascii()
        and hmac.compare_digest(token, build_csrf_token(request, cookie_value))
    ):
        raise HTTPException(HTTPStatus.FORBIDDEN, "csrf_token is missing or invalid")
