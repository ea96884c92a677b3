from fastapi import APIRouter

from tikra.staff_api.dependencies import CurrentOperator
from tikra.staff_api.schemas import LocaleRequest, OperatorResponse
from tikra.web.dependencies import DatabaseSession

router = APIRouter(prefix="/me", tags=["profile"])


@router.get("")
async def get_profile(context: CurrentOperator) -> OperatorResponse:
    return OperatorResponse.from_context(context)


@router.patch("")
async def update_locale(
    body: LocaleRequest, context: CurrentOperator, session: DatabaseSession
) -> OperatorResponse:
    context.operator.locale = body.locale
    await session.commit()
    return OperatorResponse.from_context(context)
