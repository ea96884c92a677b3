from datetime import timedelta
from enum import StrEnum

from fastapi import Response
from fastapi.requests import HTTPConnection

from tikra.back_office.paths import BACK_OFFICE_PATH
from tikra.services.tokens import SESSION_LIFETIME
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


def delete_cookie(response: Response, cookie: Cookie) -> None:
    response.delete_cookie(cookie, path=BACK_OFFICE_PATH)
