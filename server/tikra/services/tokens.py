"""Signed tokens. Each names a session row, which stays the authority on its validity."""

from datetime import datetime, timedelta
from enum import StrEnum, auto
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from tikra.errors import InvalidTokenError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SESSION_LIFETIME = timedelta(days=14)

SIGNING_ALGORITHM = "HS256"


class TokenKind(StrEnum):
    ACCESS = auto()
    REFRESH = auto()
    BACK_OFFICE = auto()


def encode_token(
    kind: TokenKind, *, auth_uid: UUID, session_id: UUID, secret_key: SecretStr, now: datetime
) -> str:
    lifetime = ACCESS_TOKEN_LIFETIME if kind is TokenKind.ACCESS else SESSION_LIFETIME
    claims = {"aud": kind, "sub": str(auth_uid), "sid": str(session_id), "exp": now + lifetime}
    return jwt.encode(claims, load_signing_key(secret_key), algorithm=SIGNING_ALGORITHM)


def decode_session_id(token: str, *, kind: TokenKind, secret_key: SecretStr) -> UUID:
    try:
        claims = jwt.decode(
            token, load_signing_key(secret_key), algorithms=[SIGNING_ALGORITHM], audience=kind
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError(f"The {kind} token is invalid or has expired") from error
    return UUID(claims["sid"])


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), SIGNING_ALGORITHM)
