"""The customers behind the sample codes."""

from datetime import timedelta

from dev import sample_codes
from dev.seed import catalogue
from dev.seed.seeder import Seeder
from tikra.services.codes import revoke_code
from tikra.services.entitlements import EntitlementUpdate, update_entitlement
from tikra.services.reversals import ReversalInput, reverse_redemption
from tikra.services.sessions import OperatorContext


async def seed_full_account(seeder: Seeder, operator: OperatorContext) -> None:
    """Seed a customer with every kind of balance, a used ticket and a revoked code."""
    customer = await seeder.create_customer("C-100482")
    await seeder.issue_account_code(customer, sample_codes.ACCOUNT.code)
    revoked_code = await seeder.issue_account_code(customer, sample_codes.REVOKED.code)
    await revoke_code(seeder.session, actor=seeder.actor, code_id=revoked_code.id, now=seeder.now)

    wash = await seeder.create_entitlement(customer, catalogue.PREMIUM_WASH)
    await seeder.redeem_entitlement(wash, operator, age=timedelta(days=6, hours=3))
    await seeder.create_entitlement(customer, catalogue.VACUUM)
    wax = await seeder.create_entitlement(customer, catalogue.WAX)
    await seeder.issue_ticket(wax, sample_codes.USED_TICKET.code)
    await seeder.redeem_entitlement(wax, operator, age=timedelta(days=9))
    await seeder.redeem_entitlement(wax, operator, age=timedelta(hours=5))

    await seeder.create_entitlement(customer, catalogue.WASH_CLUB, start_day_offset=-20)
    coffee = await seeder.create_entitlement(customer, catalogue.COFFEE)
    for day_count in range(8, 0, -1):
        await seeder.redeem_entitlement(coffee, operator, age=timedelta(days=day_count))
    laundry = await seeder.create_entitlement(customer, catalogue.LAUNDRY)
    await update_entitlement(
        seeder.session,
        actor=seeder.actor,
        entitlement_id=laundry.id,
        data=EntitlementUpdate(status="suspended"),
        now=seeder.now,
    )


async def seed_reversed_ticket(seeder: Seeder, operator: OperatorContext) -> None:
    """Seed a single-use ticket that is valid again after a reversal."""
    customer = await seeder.create_customer("C-100107")
    wash = await seeder.create_entitlement(customer, catalogue.EXPRESS_WASH)
    await seeder.issue_ticket(wash, sample_codes.TICKET.code)
    redemption = await seeder.redeem_entitlement(wash, operator, age=timedelta(minutes=20))
    await reverse_redemption(
        seeder.session,
        actor=seeder.actor,
        redemption_id=redemption.id,
        data=ReversalInput(reason="The wash bay was out of order"),
        now=seeder.now,
    )


async def seed_last_use(seeder: Seeder, operator: OperatorContext) -> None:
    customer = await seeder.create_customer("C-100254")
    await seeder.issue_account_code(customer, sample_codes.LAST_USE.code)
    wash = await seeder.create_entitlement(customer, catalogue.PREMIUM_WASH)
    await seeder.redeem_entitlement(wash, operator, age=timedelta(days=4))
    await seeder.redeem_entitlement(wash, operator, age=timedelta(minutes=45))


async def seed_future_purchase(seeder: Seeder) -> None:
    customer = await seeder.create_customer("C-100936")
    await seeder.issue_account_code(customer, sample_codes.NOT_YET_VALID.code)
    await seeder.create_entitlement(customer, catalogue.PREMIUM_WASH, start_day_offset=7)


async def seed_expired_codes(seeder: Seeder) -> None:
    yesterday = seeder.get_date(-1)
    customer = await seeder.create_customer("C-100611")
    await seeder.issue_account_code(
        customer, sample_codes.EXPIRED_ACCOUNT.code, expires_at=yesterday
    )
    wash = await seeder.create_entitlement(customer, catalogue.EXPRESS_WASH, valid_until=yesterday)
    await seeder.issue_ticket(wash, sample_codes.EXPIRED_TICKET.code)
