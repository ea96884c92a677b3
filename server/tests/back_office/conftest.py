import pytest

from tests.support.back_office import BackOfficeClient


@pytest.fixture
def anonymous_back_office(create_client):
    return BackOfficeClient(create_client(path_prefix="/back-office"))
