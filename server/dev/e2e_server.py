"""The server of the Playwright suite: `python -m dev.e2e_server --help`."""

import asyncio
import os
import shutil
import signal
import tempfile
from datetime import UTC, datetime
from pathlib import Path

import typer
import uvicorn

from dev.databases import add_database_suffix, drop_database, prepare_database
from dev.seed.organisations import seed_database
from dev.settings import DevSettings
from tikra.services.passwords import PASSWORD_CONTEXT
from tikra.settings import load_settings

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@cli.command("serve")
def serve_new_database(port: int, *, seed: bool = False) -> None:
    """Serve a new database, named after the port, and drop it on exit."""
    database_url = _get_database_url(port)
    # Uvicorn raises SIGTERM again after its shutdown. The default handler would skip `finally`.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    drop_database(database_url)
    try:
        prepare_database(database_url)
        if seed:
            asyncio.run(seed_database(database_url, now=datetime.now(UTC)))
        _run_server(port=port, primary_port=port)
    finally:
        drop_database(database_url)
        shutil.rmtree(_get_upload_directory(port), ignore_errors=True)


@cli.command("serve-replica")
def serve_existing_database(port: int, primary_port: int) -> None:
    """Serve the database of the server on primary_port from a second process."""
    _run_server(port=port, primary_port=primary_port)


@cli.command()
def print_database_url(port: int) -> None:
    """Print the DATABASE_URL of the server on port."""
    typer.echo(_get_database_url(port))


def _get_database_url(port: int) -> str:
    return add_database_suffix(load_settings(DevSettings).database_url, f"e2e_{port}")


def _get_upload_directory(port: int) -> Path:
    return Path(tempfile.gettempdir(), f"tikra-e2e-{port}", "uploads")


def _run_server(*, port: int, primary_port: int) -> None:
    os.environ["DATABASE_URL"] = _get_database_url(primary_port)
    os.environ["UPLOAD_DIRECTORY"] = str(_get_upload_directory(primary_port))
    PASSWORD_CONTEXT.update(bcrypt_sha256__rounds=4)
    uvicorn.run(
        "dev.app:create_dev_app",
        factory=True,
        host="127.0.0.1",
        port=port,
        log_level="warning",
        # Clients close idle connections first, so no request races with the server's close.
        timeout_keep_alive=600,
        timeout_graceful_shutdown=2,
    )


if __name__ == "__main__":
    cli(prog_name="python -m dev.e2e_server")
