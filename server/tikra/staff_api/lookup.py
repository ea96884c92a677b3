from fastapi import APIRouter

from tikra.services import lookup
from tikra.staff_api.dependencies import CurrentOperator
from tikra.staff_api.schemas import LookupResponse
from tikra.web.dependencies import DatabaseSession, Now
from tikra.web.schemas import EntitlementResponse

router = APIRouter(tags=["lookup"])


@router.get("/lookup")
async def look_up_code(
    code: str, context: CurrentOperator, session: DatabaseSession, now: Now
) -> LookupResponse:
    """Any text that matches no code gives the outcome UNRECOGNISED, not an error."""
    result = await lookup.look_up_code(
        session,
        organisation_id=context.operator.organisation_id,
        text=code,
        now=now,
    )
    return LookupResponse(
        outcome=result.outcome,
        customer=result.customer,
        entitlements=[EntitlementResponse.from_balance(balance) for balance in result.balances],
        used_at=result.used_at,
        used_site=result.used_site_name,
        expires_at=result.expires_at,
        code_kind=result.code_kind,
        ticket_entitlement_id=result.ticket_entitlement_id,
    )
