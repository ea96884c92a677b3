from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query, Request
from fastapi.requests import HTTPConnection
from starlette.datastructures import FormData

from tikra.back_office.cookies import Cookie, get_settings
from tikra.back_office.csrf import check_csrf_token
from tikra.back_office.page_context import PageContext
from tikra.services.form_submissions import begin_submission
from tikra.services.pagination import MAX_PAGE_NUMBER
from tikra.services.sessions import authenticate_administrator
from tikra.services.tokens import TokenKind, decode_session_id
from tikra.web.dependencies import DatabaseSession, Now

# One handler displays a form and processes it.
FORM_METHODS = ["GET", "POST"]

PageNumber = Annotated[int, Query(alias="page", ge=1, le=MAX_PAGE_NUMBER)]
NextPath = Annotated[str, Query(alias="next")]


async def get_session_id(connection: HTTPConnection) -> UUID:
    return decode_session_id(
        connection.cookies.get(Cookie.SESSION, ""),
        kind=TokenKind.BACK_OFFICE,
        secret_key=get_settings(connection).secret_key,
    )


async def read_form_data(request: Request) -> AsyncIterator[FormData]:
    async with request.form() as form_data:
        yield form_data


SessionId = Annotated[UUID, Depends(get_session_id)]
SubmittedData = Annotated[FormData, Depends(read_form_data)]


async def get_page_context(
    request: Request,
    session_id: SessionId,
    form_data: SubmittedData,
    session: DatabaseSession,
    now: Now,
) -> PageContext:
    """Check the session and, for a submission, its CSRF token and that it is not a repeat.

    The parameter order matters: the body is read only for a signed cookie, and before a database
    connection is taken, so that a slow upload holds none.
    """
    administrator, organisation = await authenticate_administrator(
        session, session_id=session_id, now=now
    )
    page = PageContext(request, form_data, session, administrator, organisation, now)
    if page.is_submission:
        check_csrf_token(request, form_data, cookie=Cookie.SESSION)
        await begin_submission(
            session, organisation_id=organisation.id, submission_id=page.submission_id, now=now
        )
    return page


CurrentPage = Annotated[PageContext, Depends(get_page_context)]
