import pytest

from tests.support.back_office import BackOfficeClient


@pytest.fixture
async def administrator(factory):
    return await factory.create_administrator(email="admin@example.com")


@pytest.fixture
async def back_office(create_client, factory, administrator):
    """A client that is signed in as administrator."""
    return await BackOfficeClient.sign_in(create_client, factory, administrator)


@pytest.fixture
def anonymous_back_office(create_client):
    return BackOfficeClient(create_client(path_prefix="/back-office"))
