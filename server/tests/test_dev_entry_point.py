import pytest

from dev.databases import prepare_database
from dev.seed.organisations import seed_database
from dev.server_process import find_free_port
from tests.support.factory import get_now
from tikra.models import Organisation


def test_unreachable_database_gives_one_line_with_next_step():
    with pytest.raises(SystemExit) as exit_info:
        prepare_database(f"postgresql://127.0.0.1:{find_free_port()}/tikra")

    [line] = str(exit_info.value).splitlines()
    assert "Start PostgreSQL, or set DATABASE_URL" in line


async def test_database_with_data_is_not_seeded(factory, settings):
    await seed_database(settings.database_url, now=get_now())

    assert [row.id for row in await factory.list_rows(Organisation)] == [factory.organisation.id]
