from types import SimpleNamespace

import pytest
from aiosmtpd.controller import Controller

from dev.server_process import find_free_port
from tests.support.smtp import Mailbox
from tikra.worker.settings import WorkerSettings


@pytest.fixture
def mailbox():
    return Mailbox()


@pytest.fixture
def smtp_server(mailbox):
    handler = SimpleNamespace(
        handle_DATA=mailbox.receive_message, handle_QUIT=mailbox.close_session
    )
    controller = Controller(handler, hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def worker_settings(settings, smtp_server, tmp_path):
    """Nothing listens at redis_url, unless the test starts a server there."""
    return WorkerSettings(
        database_url=settings.database_url,
        upload_directory=tmp_path,
        redis_url=f"redis://127.0.0.1:{find_free_port()}",
        public_url="https://tikra.test",
        smtp_host=smtp_server.hostname,
        smtp_port=smtp_server.port,
        smtp_security="none",
        smtp_from="tikra@example.com",
    )
