from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from pydantic import SecretStr
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.errors import ErrorCode
from tikra.models import Operator
from tikra.services.sessions import authenticate_operator, end_session, start_session
from tikra.services.sign_in import SignInRequest, verify_credentials
from tikra.services.tokens import TokenKind, decode_session_id, encode_token
from tikra.staff_api.profile import build_operator_response
from tikra.staff_api.schemas import RefreshRequest, SessionResponse
from tikra.web.dependencies import AppResources, ClientIpAddress, DatabaseSession, Now
from tikra.web.json_errors import declare_errors

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/sign-in",
    responses=declare_errors(
        ErrorCode.WRONG_CREDENTIALS, ErrorCode.ACCOUNT_DISABLED, ErrorCode.TOO_MANY_ATTEMPTS
    ),
)
async def sign_in(
    body: SignInRequest,
    ip_address: ClientIpAddress,
    resources: AppResources,
    session: DatabaseSession,
    now: Now,
) -> SessionResponse:
    operator = await verify_credentials(
        session, Operator, credentials=body, ip_address=ip_address, now=now
    )
    auth_session = await start_session(session, account=operator, now=now)
    await session.commit()
    return await _issue_tokens(session, auth_session.id, resources.settings.secret_key, now)


@router.post(
    "/refresh", responses=declare_errors(ErrorCode.INVALID_TOKEN, ErrorCode.NOT_AUTHORISED)
)
async def refresh_session(
    body: RefreshRequest, resources: AppResources, session: DatabaseSession, now: Now
) -> SessionResponse:
    """Earlier refresh tokens stay valid, so a lost response does not end the session."""
    secret_key = resources.settings.secret_key
    session_id = decode_session_id(
        body.refresh_token, kind=TokenKind.REFRESH, secret_key=secret_key
    )
    return await _issue_tokens(session, session_id, secret_key, now)


@router.post(
    "/sign-out",
    status_code=HTTPStatus.NO_CONTENT,
    responses=declare_errors(ErrorCode.INVALID_TOKEN),
)
async def sign_out(
    body: RefreshRequest, resources: AppResources, session: DatabaseSession, now: Now
) -> None:
    session_id = decode_session_id(
        body.refresh_token, kind=TokenKind.REFRESH, secret_key=resources.settings.secret_key
    )
    await end_session(session, session_id=session_id, now=now)
    await session.commit()


async def _issue_tokens(
    session: AsyncSession, session_id: UUID, secret_key: SecretStr, now: datetime
) -> SessionResponse:
    context = await authenticate_operator(session, session_id=session_id, now=now)
    access_token, refresh_token = (
        encode_token(
            kind,
            auth_uid=context.operator.auth_uid,
            session_id=session_id,
            secret_key=secret_key,
            now=now,
        )
        for kind in (TokenKind.ACCESS, TokenKind.REFRESH)
    )
    return SessionResponse(
        token=access_token,
        refresh_token=refresh_token,
        operator=await build_operator_response(session, context),
    )
