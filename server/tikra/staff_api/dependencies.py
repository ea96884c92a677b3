from typing import Annotated

from fastapi import Depends

from tikra.services.sessions import OperatorContext, authenticate_operator
from tikra.services.tokens import TokenKind, decode_session_id
from tikra.web.dependencies import AppResources, DatabaseSession, Now
from tikra.web.json_api import BearerCredentials, get_bearer_token


async def get_operator_context(
    credentials: BearerCredentials, resources: AppResources, session: DatabaseSession, now: Now
) -> OperatorContext:
    session_id = decode_session_id(
        get_bearer_token(credentials),
        kind=TokenKind.ACCESS,
        secret_key=resources.settings.secret_key,
    )
    await resources.database.acquire_connection(session)
    return await authenticate_operator(session, session_id=session_id, now=now)


CurrentOperator = Annotated[OperatorContext, Depends(get_operator_context)]
