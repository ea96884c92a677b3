from uuid import UUID

from fastapi import APIRouter

from tikra.integration_api.dependencies import ApiKeyActor
from tikra.integration_api.schemas import CodeResponse
from tikra.services import codes
from tikra.services.codes import CodeInput
from tikra.web.dependencies import DatabaseSession, Now

router = APIRouter(prefix="/codes", tags=["codes"])


@router.post("")
async def issue_code(
    body: CodeInput, actor: ApiKeyActor, session: DatabaseSession, now: Now
) -> CodeResponse:
    code = await codes.issue_code(session, actor=actor, data=body, now=now)
    state = await codes.get_code_state(session, code=code, now=now)
    await session.commit()
    return CodeResponse.from_state(state)


@router.post("/{code_id}/revoke")
async def revoke_code(
    code_id: UUID, actor: ApiKeyActor, session: DatabaseSession, now: Now
) -> CodeResponse:
    code = await codes.revoke_code(session, actor=actor, code_id=code_id, now=now)
    state = await codes.get_code_state(session, code=code, now=now)
    await session.commit()
    return CodeResponse.from_state(state)
