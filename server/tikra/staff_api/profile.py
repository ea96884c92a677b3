from fastapi import APIRouter
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.services.organisations import get_organisation
from tikra.services.sessions import OperatorContext
from tikra.staff_api.dependencies import CurrentOperator
from tikra.staff_api.schemas import LocaleRequest, OperatorResponse
from tikra.web.dependencies import DatabaseSession

router = APIRouter(prefix="/me", tags=["profile"])


@router.get("")
async def get_profile(context: CurrentOperator, session: DatabaseSession) -> OperatorResponse:
    return await build_operator_response(session, context)


@router.patch("")
async def update_locale(
    body: LocaleRequest, context: CurrentOperator, session: DatabaseSession
) -> OperatorResponse:
    context.operator.locale = body.locale
    await session.commit()
    return await build_operator_response(session, context)


async def build_operator_response(
    session: AsyncSession, context: OperatorContext
) -> OperatorResponse:
    operator, site = context
    organisation = await get_organisation(session, organisation_id=operator.organisation_id)
    return OperatorResponse(site=site, organisation=organisation, **operator.model_dump())
