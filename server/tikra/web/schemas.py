"""Response models that both JSON APIs use."""

from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field

from tikra.errors import ErrorCode
from tikra.models import CalendarUnit, EntitlementKind, EntitlementStatus, RejectionCode
from tikra.services.balances import Balance
from tikra.services.input_fields import convert_to_json_name


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=convert_to_json_name,
        from_attributes=True,
        validate_by_name=True,
        validate_by_alias=False,
    )


class ErrorResponse(ResponseModel):
    error_code: ErrorCode
    message: str


class SiteResponse(ResponseModel):
    id: UUID
    name: str
    timezone: str


class LastRedemptionResponse(ResponseModel):
    id: UUID
    created_at: datetime
    site_name: str
    operator_id: UUID


class EntitlementResponse(ResponseModel):
    """An entitlement at request time. The period fields describe the current period."""

    id: UUID
    customer_id: UUID
    kind: EntitlementKind
    service_name_en: str
    service_name_lt: str
    total_uses: int | None
    used_count: int
    valid_from: datetime
    valid_until: datetime
    period_uses: int | None
    period_interval: CalendarUnit | None
    period_start: datetime
    period_end: datetime
    period_used: int
    status: EntitlementStatus
    remaining_uses: int | None = Field(description="Null means unlimited.")
    rejection_code: RejectionCode | None = Field(description="Null means redeemable.")
    last_redemption: LastRedemptionResponse | None

    @classmethod
    def from_balance(cls, balance: Balance, **subclass_fields: object) -> Self:
        entitlement = balance.entitlement
        return cls(
            id=entitlement.id,
            customer_id=entitlement.customer_id,
            kind=entitlement.kind,
            service_name_en=entitlement.service_name_en,
            service_name_lt=entitlement.service_name_lt,
            total_uses=entitlement.total_uses,
            used_count=entitlement.used_count,
            valid_from=entitlement.valid_from,
            valid_until=entitlement.valid_until,
            period_uses=entitlement.period_uses,
            period_interval=entitlement.period_interval,
            period_start=balance.period.start,
            period_end=balance.period.end,
            period_used=balance.period.used_count,
            status=balance.status,
            remaining_uses=balance.remaining_uses,
            rejection_code=balance.rejection_code,
            last_redemption=balance.last_redemption,
            **subclass_fields,
        )
