import pytest

from tests.support.factory import get_now
from tikra.services.redemption_export import iterate_export_batches
from tikra.services.redemption_history import RedemptionFilter


@pytest.mark.parametrize("row_count", [0, 4, 5])
async def test_batches_hold_each_simultaneous_redemption_once(factory, database, row_count):
    subscription, now = await factory.create_subscription(), get_now()
    ids = [(await factory.create_redemption(subscription, now=now)).id for _ in range(row_count)]
    filters = RedemptionFilter(organisation_id=factory.organisation.id)

    batches = iterate_export_batches(database, filters=filters, batch_size=2)

    assert [row.id async for rows in batches for row in rows] == sorted(ids, reverse=True)
