"""Creates recipients of the daily summary."""

from sqlmodel import update

from tikra.models import Administrator


async def update_administrator(factory, administrator, **values):
    statement = update(Administrator).where(Administrator.id == administrator.id).values(values)
    async with factory.database.write_engine.begin() as connection:
        await connection.execute(statement)


async def create_recipient(factory, **fields):
    administrator = await factory.create_administrator(**fields)
    await update_administrator(factory, administrator, daily_summary_enabled=True)
    return administrator
