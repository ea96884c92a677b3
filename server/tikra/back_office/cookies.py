from datetime import datetime, timedelta
from enum import StrEnum

from fastapi import Response
from fastapi.requests import HTTPConnection

from tikra.back_office.paths import BACK_OFFICE_PATH
from tikra.models import Administrator, AuthSession
from tikra.services.tokens import SESSION_LIFETIME, TokenKind, encode_token
from tikra.settings import Settings


class Cookie(StrEnum):
    SESSION = "tikra_session"
    CSRF = "tikra_csrf"
    FLASH = "tikra_flash"
    LOCALE = "tikra_locale"


_LIFETIMES = {
    Cookie.SESSION: SESSION_LIFETIME,
    Cookie.CSRF: timedelta(days=365),
    Cookie.FLASH: timedelta(minutes=1),
    Cookie.LOCALE: timedelta(days=365),
}


def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.resources.settings
    return settings


def set_cookie(request: HTTPConnection, response: Response, cookie: Cookie, value: str) -> None:
    response.set_cookie(
        cookie,
        value,
        max_age=int(_LIFETIMES[cookie].total_seconds()),
        path=BACK_OFFICE_PATH,
        secure=get_settings(request).secure_cookies,
        httponly=True,
        samesite="lax",
    )


def set_session_cookies(
    request: HTTPConnection,
    response: Response,
    administrator: Administrator,
    auth_session: AuthSession,
    *,
    now: datetime,
) -> None:
    token = encode_token(
        TokenKind.BACK_OFFICE,
        auth_uid=administrator.auth_uid,
        session_id=auth_session.id,
        secret_key=get_settings(request).secret_key,
        now=now,
    )
    set_cookie(request, response, Cookie.SESSION, token)
    set_cookie(request, response, Cookie.LOCALE, administrator.locale)


def delete_cookie(response: Response, cookie: Cookie) -> None:
    response.delete_cookie(cookie, path=BACK_OFFICE_PATH)
