import pytest

from tests.support.imports import Importer


@pytest.fixture
def upload_directory(tmp_path):
    return tmp_path / "uploads"


@pytest.fixture
async def preset(factory):
    """Premium car wash: three uses within three months."""
    return await factory.create_preset()


@pytest.fixture
async def subscription_preset(factory):
    return await factory.create_preset(
        name_en="Wash Club",
        name_lt="Plovyklos abonementas",
        kind="subscription",
        uses=None,
        period_interval="month",
    )


@pytest.fixture
def importer(factory, upload_directory):
    return Importer(factory, upload_directory)
