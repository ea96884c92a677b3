from uuid import UUID

from fastapi import APIRouter

from tikra.integration_api.dependencies import ApiKeyActor
from tikra.integration_api.schemas import (
    CodeResponse,
    CustomerDetailResponse,
    CustomerResponse,
    build_entitlement_response,
)
from tikra.models import Customer
from tikra.services import customers
from tikra.services.balances import list_balances
from tikra.services.codes import list_code_states
from tikra.services.customers import CustomerInput
from tikra.services.rows import get_row
from tikra.web.dependencies import DatabaseSession, Now

router = APIRouter(prefix="/customers", tags=["customers"])


@router.post("")
async def create_customer(
    body: CustomerInput, actor: ApiKeyActor, session: DatabaseSession, now: Now
) -> CustomerResponse:
    """A repeated externalId returns the existing customer."""
    customer = await customers.create_customer(session, actor=actor, data=body, now=now)
    await session.commit()
    return CustomerResponse.model_validate(customer)


@router.get("/{customer_id}")
async def get_customer(
    customer_id: UUID, actor: ApiKeyActor, session: DatabaseSession, now: Now
) -> CustomerDetailResponse:
    customer = await get_row(
        session, Customer, organisation_id=actor.organisation_id, row_id=customer_id
    )
    balances = await list_balances(session, customer=customer, now=now)
    code_states = await list_code_states(session, customer=customer, now=now)
    return CustomerDetailResponse(
        id=customer.id,
        external_id=customer.external_id,
        label=customer.label,
        entitlements=[build_entitlement_response(balance) for balance in balances],
        codes=[CodeResponse.from_state(state) for state in code_states],
    )
