"""A message that survives one redirect, in a signed cookie."""

from http import HTTPStatus
from typing import Literal, NamedTuple

import jwt
from fastapi import Request
from fastapi.responses import RedirectResponse

from tikra.back_office.cookies import Cookie, get_settings, set_cookie
from tikra.services.tokens import SIGNING_ALGORITHM, load_signing_key

FlashLevel = Literal["success", "info", "error"]

_AUDIENCE = "flash"


class Flash(NamedTuple):
    message: str
    level: FlashLevel


def build_redirect(
    request: Request, path: str, message: str | None = None, *, level: FlashLevel = "success"
) -> RedirectResponse:
    """Redirect to path, whose page displays the translated message."""
    response = RedirectResponse(path, HTTPStatus.SEE_OTHER)
    if message is not None:
        claims = {"aud": _AUDIENCE, "message": message, "level": level}
        token = jwt.encode(
            claims, load_signing_key(get_settings(request).secret_key), algorithm=SIGNING_ALGORITHM
        )
        set_cookie(request, response, Cookie.FLASH, token)
    return response


def read_flash(request: Request) -> Flash | None:
    token = request.cookies.get(Cookie.FLASH, "")
    try:
        claims = jwt.decode(
            token,
            load_signing_key(get_settings(request).secret_key),
            algorithms=[SIGNING_ALGORITHM],
            audience=_AUDIENCE,
        )
    except jwt.InvalidTokenError:
        return None
    return Flash(claims["message"], claims["level"])
