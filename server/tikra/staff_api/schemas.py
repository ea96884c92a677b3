from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field

from tikra.models import CodeKind, Locale, RedemptionResult, RejectionCode
from tikra.services.input_fields import InputModel
from tikra.services.lookup import LookupOutcome
from tikra.services.redemption_history import RedemptionRecord
from tikra.web.schemas import EntitlementResponse, ResponseModel, SiteResponse


class RefreshRequest(InputModel):
    refresh_token: Annotated[str, Field(max_length=2048)]


class LocaleRequest(InputModel):
    locale: Locale


class RedemptionRequest(InputModel):
    id: UUID = Field(description="The idempotency key. Reuse it when retrying.")
    entitlement_id: UUID


class HealthResponse(ResponseModel):
    status: Literal["ok"]


class OrganisationResponse(ResponseModel):
    id: UUID
    name: str
    timezone: str
    support_phone: str | None
    support_email: str | None


class OperatorResponse(ResponseModel):
    id: UUID
    auth_uid: UUID
    display_name: str
    organisation_id: UUID
    site_id: UUID
    active: bool
    locale: Locale
    site: SiteResponse
    organisation: OrganisationResponse


class SessionResponse(ResponseModel):
    token: str
    refresh_token: str
    operator: OperatorResponse


class CustomerResponse(ResponseModel):
    id: UUID
    organisation_id: UUID
    label: str = Field(examples=["•••482"])


class LookupResponse(ResponseModel):
    outcome: LookupOutcome
    customer: CustomerResponse | None
    entitlements: list[EntitlementResponse]
    used_at: datetime | None
    used_site: str | None = Field(description="The name of the site.")
    expires_at: datetime | None
    code_kind: CodeKind | None
    ticket_entitlement_id: UUID | None


class RedemptionResponse(ResponseModel):
    result: RedemptionResult
    error_code: RejectionCode | None
    entitlement: EntitlementResponse
    reversed_at: datetime | None


class RedemptionItemResponse(ResponseModel):
    id: UUID
    entitlement_id: UUID
    created_at: datetime
    service_name_en: str
    service_name_lt: str
    customer_label: str
    result: RedemptionResult
    error_code: RejectionCode | None
    reversed_at: datetime | None

    @classmethod
    def from_record(cls, record: RedemptionRecord) -> Self:
        return cls(customer_label=record.customer.label, **record.redemption.model_dump())
