from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field

from tikra.models import CodeKind, CodeStatus, Locale, RedemptionResult, RejectionCode
from tikra.services.balances import Balance
from tikra.services.codes import CodeState
from tikra.services.input_fields import DateOrInstant, InputModel
from tikra.services.redemption_history import RedemptionRecord
from tikra.web.schemas import EntitlementResponse, ResponseModel


class RedemptionQuery(InputModel):
    created_from: DateOrInstant | None = Field(default=None, description="Inclusive.")
    created_before: DateOrInstant | None = Field(default=None, description="Exclusive.")
    site_id: UUID | None = None
    cursor: UUID | None = Field(default=None, description="nextCursor of the previous page.")
    limit: int = Field(default=100, ge=1, le=500)


class OperatorResponse(ResponseModel):
    id: UUID
    login: str
    display_name: str
    site_id: UUID
    locale: Locale
    active: bool


class PurchasedEntitlementResponse(EntitlementResponse):
    external_id: str


def build_entitlement_response(balance: Balance) -> PurchasedEntitlementResponse:
    return PurchasedEntitlementResponse.from_balance(
        balance, external_id=balance.entitlement.external_id
    )


class CodeResponse(ResponseModel):
    id: UUID
    code: str
    customer_id: UUID
    kind: CodeKind
    entitlement_id: UUID | None
    status: CodeStatus
    expires_at: datetime | None

    @classmethod
    def from_state(cls, state: CodeState) -> Self:
        code = state.code
        return cls(
            id=code.id,
            code=code.code,
            customer_id=code.customer_id,
            kind=code.kind,
            entitlement_id=code.entitlement_id,
            status=state.status,
            expires_at=state.expires_at,
        )


class CustomerResponse(ResponseModel):
    id: UUID
    external_id: str
    label: str


class CustomerDetailResponse(CustomerResponse):
    entitlements: list[PurchasedEntitlementResponse]
    codes: list[CodeResponse]


class RedemptionResponse(ResponseModel):
    id: UUID
    created_at: datetime
    entitlement_id: UUID
    customer_id: UUID
    customer_external_id: str
    operator_id: UUID
    site_id: UUID
    service_name_en: str
    service_name_lt: str
    result: RedemptionResult
    error_code: RejectionCode | None
    reversed_at: datetime | None
    reversal_reason: str | None

    @classmethod
    def from_record(cls, record: RedemptionRecord) -> Self:
        return cls(
            customer_external_id=record.customer.external_id, **record.redemption.model_dump()
        )


class RedemptionPageResponse(ResponseModel):
    items: list[RedemptionResponse]
    next_cursor: UUID | None = Field(description="Null on the last page.")
