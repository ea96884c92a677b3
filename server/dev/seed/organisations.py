from datetime import datetime

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev import logins, sample_codes
from dev.seed import customers
from dev.seed.activity import seed_activity
from dev.seed.catalogue import PRESETS
from dev.seed.seeder import Seeder
from dev.seed.tickets import seed_ticket_batches
from tikra.database import open_database
from tikra.models import Organisation
from tikra.services.administrators import AdministratorInput, create_administrator
from tikra.services.catalogue import create_preset
from tikra.services.organisations import OrganisationInput, create_organisation

TIMEZONE = "Europe/Vilnius"


async def seed_database(database_url: str, *, now: datetime) -> None:
    """Seed an empty database. One that holds any organisation is left unchanged."""
    async with open_database(database_url) as database, database.create_write_session() as session:
        if (await session.exec(select(Organisation.id).limit(1))).first() is None:
            await _seed_main_organisation(session, now)
            await _seed_other_organisation(session, now)
            await session.commit()


async def _seed_main_organisation(session: AsyncSession, now: datetime) -> None:
    data = OrganisationInput(
        name="Baltic Self-Service",
        timezone=TIMEZONE,
        support_phone="+370 600 00000",
        support_email="support@example.com",
    )
    seeder = Seeder(session, await create_organisation(session, data=data, now=now), now)
    administrator = AdministratorInput(email=logins.ADMINISTRATOR_LOGIN, password=logins.PASSWORD)
    await create_administrator(session, actor=seeder.actor, data=administrator, now=now)
    for preset in PRESETS:
        await create_preset(session, actor=seeder.actor, data=preset, now=now)

    vilnius = await seeder.create_site("Vilnius Central")
    kaunas = await seeder.create_site("Kaunas North")
    klaipeda = await seeder.create_site("Klaipėda Port")
    vilnius_operator = await seeder.create_operator(
        logins.OPERATOR_LOGIN, "Rūta Kazlauskė", vilnius
    )
    kaunas_operator = await seeder.create_operator("tomas", "Tomas Žukas", kaunas)
    klaipeda_operator = await seeder.create_operator("egle", "Eglė Šimkutė", klaipeda)
    await seeder.create_operator(
        logins.DISABLED_OPERATOR_LOGIN, "Mantas Petrauskas", vilnius, active=False
    )

    await customers.seed_full_account(seeder, kaunas_operator)
    await customers.seed_reversed_ticket(seeder, vilnius_operator)
    await customers.seed_last_use(seeder, vilnius_operator)
    await customers.seed_future_purchase(seeder)
    await customers.seed_expired_codes(seeder)
    await seed_ticket_batches(seeder, klaipeda_operator)
    await seed_activity(seeder, [vilnius_operator, kaunas_operator, klaipeda_operator])


async def _seed_other_organisation(session: AsyncSession, now: datetime) -> None:
    data = OrganisationInput(name="Another Organisation", timezone=TIMEZONE)
    seeder = Seeder(session, await create_organisation(session, data=data, now=now), now)
    customer = await seeder.create_customer("X-200001")
    await seeder.issue_account_code(customer, sample_codes.OTHER_ORGANISATION.code)
