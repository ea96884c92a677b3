from uuid import UUID, uuid4

import pytest
from anyio import to_thread
from typer.testing import CliRunner

from tikra.cli import cli
from tikra.models import Administrator, Organisation
from tikra.services.passwords import verify_password

NEW_PASSWORD = "a new password"


@pytest.fixture
def run_command(settings):
    """Run a command in a thread, because it starts its own event loop."""
    runner = CliRunner(env={"DATABASE_URL": settings.database_url})

    async def invoke_cli(command_line):
        password_input = f"{NEW_PASSWORD}\n{NEW_PASSWORD}\n"
        return await to_thread.run_sync(runner.invoke, cli, command_line, password_input)

    return invoke_cli


async def test_create_organisation_prints_id(factory, run_command):
    result = await run_command("create-organisation --name Wash --timezone Europe/Riga")

    organisation = await factory.reload_row(Organisation(id=UUID(result.stdout.strip())))
    assert (organisation.name, organisation.timezone) == ("Wash", "Europe/Riga")


async def test_create_organisation_explains_invalid_time_zone(run_command):
    result = await run_command("create-organisation --name Wash --timezone Riga")

    assert result.exit_code == 1
    assert "Invalid timezone" in result.output


async def test_create_administrator_stores_prompted_password(factory, run_command):
    await run_command(
        f"create-administrator --organisation-id {factory.organisation.id} --email a@example.com"
    )

    [administrator] = await factory.list_rows(Administrator)
    assert await verify_password(NEW_PASSWORD, administrator.password_hash)


async def test_reset_administrator_password_replaces_password(factory, run_command):
    administrator = await factory.create_administrator(email="a@example.com")

    await run_command("reset-administrator-password --email A@example.com")

    stored = await factory.reload_row(administrator)
    assert await verify_password(NEW_PASSWORD, stored.password_hash)


async def test_create_api_key_prints_working_key(create_client, factory, run_command):
    result = await run_command(
        f"create-api-key --organisation-id {factory.organisation.id} --name Shop"
    )

    response = await create_client(result.stdout.strip()).get("/integration/v1/sites")
    assert response.status_code == 200


async def test_unknown_organisation_is_reported(run_command):
    result = await run_command(f"create-api-key --organisation-id {uuid4()} --name Shop")

    assert result.exit_code == 1
    assert "does not exist" in result.output
