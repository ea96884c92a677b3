import pytest
from sqlalchemy.exc import IntegrityError
from sqlmodel import update


async def update_row(database, row, **values):
    model = type(row)
    async with database.write_engine.begin() as connection:
        await connection.execute(update(model).where(model.id == row.id).values(**values))


@pytest.mark.parametrize("used_count", [-1, 4])
async def test_used_count_must_stay_within_total_uses(database, factory, used_count):
    entitlement = await factory.create_entitlement(total_uses=3)

    with pytest.raises(IntegrityError, match="used_count_range"):
        await update_row(database, entitlement, used_count=used_count)


@pytest.mark.parametrize("period_used", [-1, 3])
async def test_period_used_must_stay_within_period_uses(database, factory, period_used):
    subscription = await factory.create_subscription(period_uses=2)

    with pytest.raises(IntegrityError, match="period_used_range"):
        await update_row(database, subscription, period_used=period_used)


@pytest.mark.parametrize("text", ["SHORT", "HAS SPACE", "ŽŽŽŽŽŽ"])
async def test_stored_code_must_be_well_formed(database, factory, text):
    code = await factory.create_account_code()

    with pytest.raises(IntegrityError, match="code_format"):
        await update_row(database, code, code=text)
