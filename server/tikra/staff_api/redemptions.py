from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from tikra.errors import ErrorCode
from tikra.services import redemption_history
from tikra.services.redemption_events import publish_redemption_event
from tikra.services.redemption_history import RedemptionFilter
from tikra.services.redemptions import redeem_entitlement
from tikra.staff_api.dependencies import CurrentOperator
from tikra.staff_api.schemas import RedemptionItemResponse, RedemptionRequest, RedemptionResponse
from tikra.web.dependencies import AppResources, DatabaseSession, Now
from tikra.web.json_errors import declare_errors
from tikra.web.schemas import EntitlementResponse

router = APIRouter(prefix="/redemptions", tags=["redemptions"])


@router.post("", responses=declare_errors(ErrorCode.NOT_FOUND, ErrorCode.CONFLICT))
async def create_redemption(
    body: RedemptionRequest,
    context: CurrentOperator,
    background_tasks: BackgroundTasks,
    resources: AppResources,
    session: DatabaseSession,
    now: Now,
) -> RedemptionResponse:
    """A rejection also has status 200. A repeated id returns the original result."""
    redemption, balance = await redeem_entitlement(
        session, context=context, redemption_id=body.id, entitlement_id=body.entitlement_id, now=now
    )
    await session.commit()
    background_tasks.add_task(
        publish_redemption_event, resources.database, organisation_id=redemption.organisation_id
    )
    return RedemptionResponse(
        result=redemption.result,
        error_code=redemption.error_code,
        entitlement=EntitlementResponse.from_balance(balance),
        reversed_at=redemption.reversed_at,
    )


@router.get("/today")
async def list_redemptions_today(
    context: CurrentOperator, session: DatabaseSession, now: Now
) -> list[RedemptionItemResponse]:
    """The operator's redemptions on the calendar day of their site, newest first."""
    records = await redemption_history.list_operator_redemptions_today(
        session, context=context, now=now
    )
    return [RedemptionItemResponse.from_record(record) for record in records]


@router.get("/{redemption_id}", responses=declare_errors(ErrorCode.NOT_FOUND))
async def get_redemption(
    redemption_id: UUID, context: CurrentOperator, session: DatabaseSession
) -> RedemptionItemResponse:
    """Tells whether a request whose response was lost has been recorded."""
    filters = RedemptionFilter(
        organisation_id=context.operator.organisation_id, operator_id=context.operator.id
    )
    record = await redemption_history.get_redemption(
        session, filters=filters, redemption_id=redemption_id
    )
    return RedemptionItemResponse.from_record(record)
