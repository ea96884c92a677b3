from typing import Annotated

from fastapi import Depends

from tikra.services.api_keys import authenticate_api_key
from tikra.services.audit import Actor
from tikra.web.dependencies import DatabaseSession
from tikra.web.json_api import BearerCredentials, get_bearer_token


async def get_api_key_actor(credentials: BearerCredentials, session: DatabaseSession) -> Actor:
    return await authenticate_api_key(session, secret=get_bearer_token(credentials))


ApiKeyActor = Annotated[Actor, Depends(get_api_key_actor)]
