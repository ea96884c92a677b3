from uuid import UUID

from fastapi import APIRouter
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.integration_api.dependencies import ApiKeyActor
from tikra.integration_api.schemas import OperatorResponse
from tikra.services import operators
from tikra.services.operators import OperatorInput, OperatorUpdate
from tikra.web.dependencies import DatabaseSession, Now

router = APIRouter(prefix="/operators", tags=["operators"])


@router.get("")
async def list_operators(actor: ApiKeyActor, session: DatabaseSession) -> list[OperatorResponse]:
    rows = await operators.list_operators(session, organisation_id=actor.organisation_id)
    return [OperatorResponse.model_validate(operator) for operator in rows]


@router.post("")
async def create_operator(
    body: OperatorInput, actor: ApiKeyActor, session: DatabaseSession, now: Now
) -> OperatorResponse:
    await _release_connection(session)
    operator = await operators.create_operator(session, actor=actor, data=body, now=now)
    await session.commit()
    return OperatorResponse.model_validate(operator)


@router.patch("/{operator_id}")
async def update_operator(
    operator_id: UUID, body: OperatorUpdate, actor: ApiKeyActor, session: DatabaseSession, now: Now
) -> OperatorResponse:
    """Disabling an operator or changing their password ends their sessions."""
    await _release_connection(session)
    operator = await operators.update_operator(
        session, actor=actor, operator_id=operator_id, data=body, now=now
    )
    await session.commit()
    return OperatorResponse.model_validate(operator)


async def _release_connection(session: AsyncSession) -> None:
    """The services hash first. A burst that waited with connections would block redemptions."""
    await session.close()
