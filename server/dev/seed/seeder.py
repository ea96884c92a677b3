from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.logins import PASSWORD
from tikra.models import (
    CodeKind,
    Customer,
    CustomerCode,
    Entitlement,
    Organisation,
    Redemption,
    ServicePreset,
    Site,
)
from tikra.services import codes, customers, entitlements, operators, redemptions, sites
from tikra.services.audit import Actor, build_command_actor
from tikra.services.catalogue import PresetInput, build_entitlement_input
from tikra.services.dates import get_local_date
from tikra.services.sessions import OperatorContext


@dataclass(frozen=True)
class Seeder:
    """Calls the services for one organisation. A day offset is relative to today."""

    session: AsyncSession
    organisation: Organisation
    now: datetime

    @property
    def actor(self) -> Actor:
        return build_command_actor(self.organisation)

    def get_date(self, day_offset: int) -> date:
        return get_local_date(self.now, self.organisation.timezone) + timedelta(days=day_offset)

    async def create_site(self, name: str) -> Site:
        data = sites.SiteInput(name=name, timezone=self.organisation.timezone)
        return await sites.create_site(self.session, actor=self.actor, data=data, now=self.now)

    async def create_operator(
        self, login: str, display_name: str, site: Site, *, active: bool = True
    ) -> OperatorContext:
        data = operators.OperatorInput(
            login=login,
            password=PASSWORD,
            display_name=display_name,
            site_id=site.id,
            active=active,
        )
        operator = await operators.create_operator(
            self.session, actor=self.actor, data=data, now=self.now
        )
        return OperatorContext(operator, site)

    async def create_customer(self, external_id: str) -> Customer:
        data = customers.CustomerInput(external_id=external_id)
        return await customers.create_customer(
            self.session, actor=self.actor, data=data, now=self.now
        )

    async def create_entitlement(
        self,
        customer: Customer,
        preset: PresetInput,
        *,
        start_day_offset: int = -15,
        valid_until: date | None = None,
    ) -> Entitlement:
        data = build_entitlement_input(
            ServicePreset(**preset.model_dump()),
            external_id=f"{customer.external_id} {preset.name_en}",
            customer_id=customer.id,
            valid_from=self.get_date(start_day_offset),
            valid_until=valid_until,
        )
        return await entitlements.create_entitlement(
            self.session, actor=self.actor, data=data, now=self.now
        )

    async def issue_account_code(
        self, customer: Customer, code: str | None = None, *, expires_at: date | None = None
    ) -> CustomerCode:
        data = codes.CodeInput(
            customer_id=customer.id, kind=CodeKind.ACCOUNT, code=code, expires_at=expires_at
        )
        return await codes.issue_code(self.session, actor=self.actor, data=data, now=self.now)

    async def issue_ticket(self, entitlement: Entitlement, code: str) -> CustomerCode:
        data = codes.CodeInput(
            customer_id=entitlement.customer_id,
            kind=CodeKind.TICKET,
            entitlement_id=entitlement.id,
            code=code,
        )
        return await codes.issue_code(self.session, actor=self.actor, data=data, now=self.now)

    async def redeem_entitlement(
        self, entitlement: Entitlement, operator: OperatorContext, *, age: timedelta
    ) -> Redemption:
        outcome = await redemptions.redeem_entitlement(
            self.session,
            context=operator,
            redemption_id=uuid4(),
            entitlement_id=entitlement.id,
            now=self.now - age,
        )
        return outcome.redemption
