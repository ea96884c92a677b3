from uuid import UUID

from fastapi import APIRouter

from tikra.integration_api.dependencies import ApiKeyActor
from tikra.integration_api.schemas import PurchasedEntitlementResponse, build_entitlement_response
from tikra.services import entitlements
from tikra.services.balances import get_balance
from tikra.services.entitlements import EntitlementInput, EntitlementUpdate
from tikra.web.dependencies import DatabaseSession, Now

router = APIRouter(prefix="/entitlements", tags=["entitlements"])


@router.post("")
async def create_entitlement(
    body: EntitlementInput, actor: ApiKeyActor, session: DatabaseSession, now: Now
) -> PurchasedEntitlementResponse:
    """A repeated externalId returns the existing entitlement, or 409 if the values differ."""
    entitlement = await entitlements.create_entitlement(session, actor=actor, data=body, now=now)
    balance = await get_balance(session, entitlement=entitlement, now=now)
    await session.commit()
    return build_entitlement_response(balance)


@router.patch("/{entitlement_id}")
async def update_entitlement(
    entitlement_id: UUID,
    body: EntitlementUpdate,
    actor: ApiKeyActor,
    session: DatabaseSession,
    now: Now,
) -> PurchasedEntitlementResponse:
    entitlement = await entitlements.update_entitlement(
        session, actor=actor, entitlement_id=entitlement_id, data=body, now=now
    )
    balance = await get_balance(session, entitlement=entitlement, now=now)
    await session.commit()
    return build_entitlement_response(balance)
