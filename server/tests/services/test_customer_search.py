import pytest

from tikra.services.customer_search import get_customer_page


@pytest.mark.parametrize(
    ("prefix", "expected_count"),
    [("a_b%", 1), ("A_B%\\", 1), ("%", 0), ("_", 0), ("\\", 0), ("b", 0), ("\0", 0)],
)
async def test_prefix_is_matched_literally(factory, database, prefix, expected_count):
    await factory.create_customer("A_B%\\C")

    async with database.create_read_session() as session:
        page = await get_customer_page(
            session, organisation_id=factory.organisation.id, prefix=prefix, page_number=1
        )

    assert len(page.items) == expected_count
