"""Tests run on a PostgreSQL database of their own, built by the migrations, with real commits."""

import os

import hypothesis
import pytest
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import event

from dev.databases import create_temporary_database
from dev.settings import DevSettings
from tests.support.back_office import BackOfficeClient
from tests.support.database_proxy import DatabaseProxy
from tests.support.factory import Factory
from tikra.database import open_database
from tikra.main import build_app
from tikra.models.base import Row
from tikra.services.passwords import PASSWORD_CONTEXT
from tikra.settings import Settings
from tikra.web.dependencies import Resources

BASE_URL = "https://tikra.test"

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session", autouse=True)
def minimum_bcrypt_cost():
    PASSWORD_CONTEXT.update(bcrypt_sha256__rounds=4)


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    dev_url = DevSettings().database_url
    with create_temporary_database(dev_url, suffix=f"test_{os.getpid()}") as database_url:
        yield Settings(
            database_url=database_url,
            secret_key="test-secret-key-" * 3,
            upload_directory=tmp_path_factory.mktemp("uploads"),
        )


@pytest.fixture(scope="session")
async def resources(settings):
    async with open_database(settings.database_url) as database:
        yield Resources(settings, database)


@pytest.fixture(scope="session")
def app(resources):
    return build_app(resources)


@pytest.fixture
async def database(resources):
    """The database, emptied after the test."""
    yield resources.database
    async with resources.database.write_engine.begin() as connection:
        for table in reversed(Row.metadata.sorted_tables):
            await connection.execute(table.delete())


@pytest.fixture
async def factory(database, settings):
    return await Factory.create(database, settings)


@pytest.fixture
async def other_factory(database, settings):
    """A factory for a second organisation."""
    return await Factory.create(database, settings)


@pytest.fixture
def create_client(app):
    def build_client(token=None, *, path_prefix="", ip_address="127.0.0.1"):
        return AsyncClient(
            transport=ASGITransport(app, client=(ip_address, 50000)),
            base_url=BASE_URL + path_prefix,
            headers={"Authorization": f"Bearer {token}"} if token else {},
        )

    return build_client


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
async def client(create_client, factory):
    """A staff API client, signed in as factory.operator."""
    return create_client(await factory.create_token(factory.operator))


@pytest.fixture
async def integration_client(create_client, factory):
    api_key = await factory.create_api_key()
    return create_client(api_key.secret, path_prefix="/integration/v1")


@pytest.fixture
def statements(database):
    """The SQL statements executed so far. Clear the list before the action under test."""
    executed = []

    def record_statement(statement, **_arguments):
        executed.append(statement)

    engines = [database.read_engine.sync_engine, database.write_engine.sync_engine]
    for engine in engines:
        event.listen(engine, "before_cursor_execute", record_statement, named=True)
    yield executed
    for engine in engines:
        event.remove(engine, "before_cursor_execute", record_statement)


@pytest.fixture
async def administrator(factory):
    return await factory.create_administrator(email="admin@example.com")


@pytest.fixture
async def back_office(create_client, factory, administrator):
    """A back-office client, signed in as administrator."""
    return await BackOfficeClient.sign_in(create_client, factory, administrator)


@pytest.fixture
async def proxy(settings):
    async with DatabaseProxy(settings.database_url) as proxy:
        yield proxy
