"""The development entry point: `python -m dev --help`."""

import asyncio
import json
from datetime import UTC, datetime

import typer
import uvicorn
from alembic import command

from dev import logins
from dev.codes_page import CODES_PAGE_PATH
from dev.databases import (
    build_alembic_config,
    create_temporary_database,
    drop_database,
    prepare_database,
)
from dev.sample_codes import SAMPLE_CODES
from dev.seed.organisations import seed_database
from dev.settings import SERVER_DIRECTORY, DevSettings
from tikra.integration_api.app import create_integration_api
from tikra.settings import load_settings
from tikra.staff_api.app import create_staff_api

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@cli.command("serve")
def start_server(*, host: str = "0.0.0.0", port: int = 8000, reload: bool = True) -> None:
    """Create, migrate and seed the database if needed, then serve on the local network."""
    _set_up_database(seed=True)
    _print_instructions(port)
    uvicorn.run(
        "dev.app:create_dev_app",
        factory=True,
        host=host,
        port=port,
        reload=reload,
        reload_dirs=["tikra", "dev"] if reload else None,
        log_level="warning",
    )


@cli.command("reset")
def reset_database(*, seed: bool = True) -> None:
    """Replace the database with a new one."""
    drop_database(load_settings(DevSettings).database_url)
    _set_up_database(seed=seed)
    typer.echo("The database has been reset.")


@cli.command()
def export_openapi() -> None:
    """Write the OpenAPI documents of both APIs."""
    apps = {
        "openapi.json": create_staff_api(),
        "openapi-integration.json": create_integration_api(),
    }
    for file_name, app in apps.items():
        document = json.dumps(app.openapi(), ensure_ascii=False, indent=2)
        (SERVER_DIRECTORY / file_name).write_text(f"{document}\n", encoding="utf-8")


@cli.command()
def check_migrations() -> None:
    """Run `alembic check` on a temporary database: fail if a model change has no migration."""
    dev_url = load_settings(DevSettings).database_url
    with create_temporary_database(dev_url, suffix="check") as database_url:
        command.check(build_alembic_config(database_url))


def _set_up_database(*, seed: bool) -> None:
    database_url = load_settings(DevSettings).database_url
    prepare_database(database_url)
    if seed:
        asyncio.run(seed_database(database_url, now=datetime.now(UTC)))


def _print_instructions(port: int) -> None:
    base_url = f"http://localhost:{port}"
    lines = [
        f"API           {base_url}",
        f"Back office   {base_url}/back-office",
        f"Sample codes  {base_url}{CODES_PAGE_PATH}",
        *(f"  {sample.code:<15}{sample.description}" for sample in SAMPLE_CODES),
        f"Test logins   password: {logins.PASSWORD}",
        f"  {logins.OPERATOR_LOGIN:<22}app",
        f"  {logins.DISABLED_OPERATOR_LOGIN:<22}app, disabled",
        f"  {logins.ADMINISTRATOR_LOGIN:<22}back office",
    ]
    typer.echo("\n".join(["", *lines, ""]))


if __name__ == "__main__":
    cli(prog_name="python -m dev")
