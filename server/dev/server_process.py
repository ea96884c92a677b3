"""Runs the production entry point in a child process, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import NamedTuple

from dev.settings import SERVER_DIRECTORY
from tikra.settings import Settings

_START_TIMEOUT_SECONDS = 60
_POLL_INTERVAL_SECONDS = 0.1


class ServerProcess(NamedTuple):
    base_url: str
    process: subprocess.Popen[bytes]


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def wait_until_listening(process: subprocess.Popen[bytes], port: int) -> None:
    deadline = time.monotonic() + _START_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with socket.socket() as probe:
            if probe.connect_ex(("127.0.0.1", port)) == 0:
                return
        time.sleep(_POLL_INTERVAL_SECONDS)
    raise RuntimeError(f"Process {process.pid} did not listen on port {port}")


@contextmanager
def run_server_process(settings: Settings, *, log_path: Path) -> Iterator[ServerProcess]:
    port = find_free_port()
    command = [sys.executable, "-m", "uvicorn", "tikra.main:create_app", "--factory"]
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "UPLOAD_DIRECTORY": str(settings.upload_directory),
        "SECURE_COOKIES": str(settings.secure_cookies),
    }
    with log_path.open("ab") as log_file:
        process = subprocess.Popen(
            [*command, "--host", "127.0.0.1", "--port", str(port)],
            cwd=SERVER_DIRECTORY,
            env=environment,
            stdout=log_file,
            stderr=log_file,
        )
    try:
        wait_until_listening(process, port)
        yield ServerProcess(f"http://127.0.0.1:{port}", process)
    finally:
        process.terminate()
        process.wait()
