"""Creates committed test data through the services."""

import secrets
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from sqlmodel import select

from tikra.models import CalendarUnit, CodeKind, EntitlementKind
from tikra.services import (
    administrators,
    api_keys,
    catalogue,
    codes,
    customers,
    entitlements,
    operators,
    organisations,
    redemptions,
    reversals,
    sessions,
    sites,
)
from tikra.services.audit import build_command_actor
from tikra.services.tokens import TokenKind, encode_token

PASSWORD = "correct-test-password"
TIMEZONE = "Europe/Vilnius"


def get_now():
    return datetime.now(UTC)


def generate_unique_name(prefix):
    return f"{prefix}-{secrets.token_hex(4)}"


class Factory:
    """Belongs to one organisation, which starts with one site and one operator.

    Keyword arguments override the fields of the service's input model.
    """

    def __init__(self, database, settings):
        self.database = database
        self.settings = settings

    @classmethod
    async def create(cls, database, settings):
        factory = cls(database, settings)
        data = organisations.OrganisationInput(name="Test organisation", timezone=TIMEZONE)
        factory.organisation = await factory.call_service(
            organisations.create_organisation, data=data
        )
        factory.actor = build_command_actor(factory.organisation)
        factory.site = await factory.create_site(name="Vilnius Central")
        factory.operator = await factory.create_operator()
        return factory

    async def call_service(self, service, *, now=None, **arguments):
        async with self.database.create_write_session() as session:
            result = await service(session, now=now or get_now(), **arguments)
            await session.commit()
        return result

    async def call_as_actor(self, service, **arguments):
        return await self.call_service(service, actor=self.actor, **arguments)

    async def reload_row(self, row):
        async with self.database.create_read_session() as session:
            return await session.get_one(type(row), row.id)

    async def list_rows(self, model):
        async with self.database.create_read_session() as session:
            return (await session.exec(select(model).order_by(model.created_at))).all()

    async def create_site(self, **fields):
        data = sites.SiteInput(**{"name": "Kaunas North", "timezone": TIMEZONE} | fields)
        return await self.call_as_actor(sites.create_site, data=data)

    async def create_operator(self, **fields):
        defaults = {
            "login": generate_unique_name("operator"),
            "password": PASSWORD,
            "display_name": "Test Operator",
            "site_id": self.site.id,
        }
        data = operators.OperatorInput(**defaults | fields)
        return await self.call_as_actor(operators.create_operator, data=data)

    async def update_operator(self, operator, **fields):
        data = operators.OperatorUpdate(**fields)
        return await self.call_as_actor(
            operators.update_operator, operator_id=operator.id, data=data
        )

    async def create_administrator(self, **fields):
        defaults = {"email": f"{generate_unique_name('admin')}@example.com", "password": PASSWORD}
        data = administrators.AdministratorInput(**defaults | fields)
        return await self.call_as_actor(administrators.create_administrator, data=data)

    async def create_api_key(self, name="Web shop"):
        return await self.call_as_actor(
            api_keys.create_api_key, data=api_keys.ApiKeyInput(name=name)
        )

    async def create_token(self, account, kind=TokenKind.ACCESS):
        """Start a session for account and return one of its tokens."""
        auth_session = await self.call_service(sessions.start_session, account=account)
        return encode_token(
            kind,
            auth_uid=account.auth_uid,
            session_id=auth_session.id,
            secret_key=self.settings.secret_key,
            now=get_now(),
        )

    async def create_preset(self, **fields):
        defaults = {
            "name_en": "Premium car wash",
            "name_lt": "Aukščiausios klasės plovimas",
            "kind": EntitlementKind.ONE_TIME,
            "uses": 3,
            "validity_count": 3,
            "validity_unit": CalendarUnit.MONTH,
        }
        data = catalogue.PresetInput(**defaults | fields)
        return await self.call_as_actor(catalogue.create_preset, data=data)

    async def create_customer(self, external_id=None):
        data = customers.CustomerInput(external_id=external_id or generate_unique_name("customer"))
        return await self.call_as_actor(customers.create_customer, data=data)

    async def create_entitlement(self, customer=None, **fields):
        customer = customer or await self.create_customer()
        defaults = {
            "external_id": generate_unique_name("purchase"),
            "customer_id": customer.id,
            "kind": EntitlementKind.ONE_TIME,
            "service_name_en": "Premium car wash",
            "service_name_lt": "Aukščiausios klasės plovimas",
            "valid_from": get_now() - timedelta(days=100),
            "valid_until": get_now() + timedelta(days=100),
            "total_uses": 3,
        }
        data = entitlements.EntitlementInput(**defaults | fields)
        return await self.call_as_actor(entitlements.create_entitlement, data=data)

    async def create_subscription(self, customer=None, **fields):
        defaults = {
            "kind": EntitlementKind.SUBSCRIPTION,
            "total_uses": None,
            "period_interval": CalendarUnit.WEEK,
        }
        return await self.create_entitlement(customer, **defaults | fields)

    async def update_entitlement(self, entitlement, **fields):
        data = entitlements.EntitlementUpdate(**fields)
        return await self.call_as_actor(
            entitlements.update_entitlement, entitlement_id=entitlement.id, data=data
        )

    async def create_account_code(self, customer=None, **fields):
        customer = customer or await self.create_customer()
        data = codes.CodeInput(customer_id=customer.id, kind=CodeKind.ACCOUNT, **fields)
        return await self.call_as_actor(codes.issue_code, data=data)

    async def create_ticket(self, entitlement, **fields):
        data = codes.CodeInput(
            customer_id=entitlement.customer_id,
            kind=CodeKind.TICKET,
            entitlement_id=entitlement.id,
            **fields,
        )
        return await self.call_as_actor(codes.issue_code, data=data)

    async def revoke_code(self, code):
        return await self.call_as_actor(codes.revoke_code, code_id=code.id)

    async def create_redemption(
        self, entitlement=None, *, operator=None, site=None, redemption_id=None, now=None
    ):
        entitlement = entitlement or await self.create_entitlement()
        outcome = await self.call_service(
            redemptions.redeem_entitlement,
            context=sessions.OperatorContext(operator or self.operator, site or self.site),
            redemption_id=redemption_id or uuid4(),
            entitlement_id=entitlement.id,
            now=now,
        )
        return outcome.redemption

    async def reverse_redemption(self, redemption):
        data = reversals.ReversalInput(reason="Redeemed by mistake")
        return await self.call_as_actor(
            reversals.reverse_redemption, redemption_id=redemption.id, data=data
        )

    async def create_redeemed_entitlements(self, customer, count):
        for _ in range(count):
            await self.create_redemption(await self.create_entitlement(customer))
