"""Commands for the person who runs the server: `python -m tikra --help`."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

import typer
from pydantic import ValidationError
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.database import DATABASE_UNAVAILABLE_ERRORS, open_database
from tikra.errors import TikraError
from tikra.services import accounts, administrators, api_keys, organisations
from tikra.services.audit import Actor, build_command_actor
from tikra.services.passwords import hash_password
from tikra.settings import DatabaseSettings, load_settings

# Runs in one transaction, and returns the line to print.
Operation = Callable[[AsyncSession, datetime], Awaitable[str]]

TextOption = Annotated[str, typer.Option()]
IdOption = Annotated[UUID, typer.Option()]

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@cli.command()
def create_organisation(name: TextOption, timezone: TextOption) -> None:
    """Create an organisation and print its id."""

    async def run_command(session: AsyncSession, now: datetime) -> str:
        data = organisations.OrganisationInput(name=name, timezone=timezone)
        organisation = await organisations.create_organisation(session, data=data, now=now)
        return str(organisation.id)

    _run_operation(run_command)


@cli.command()
def create_administrator(organisation_id: IdOption, email: TextOption) -> None:
    """Prompt for a password, create an administrator and print their id."""
    password = _prompt_for_password()

    async def run_command(session: AsyncSession, now: datetime) -> str:
        data = administrators.AdministratorInput(email=email, password=password)
        actor = await _get_actor(session, organisation_id)
        administrator = await administrators.create_administrator(
            session, actor=actor, data=data, now=now
        )
        return str(administrator.id)

    _run_operation(run_command)


@cli.command()
def reset_administrator_password(email: TextOption) -> None:
    """Prompt for an administrator's new password, and end their sessions."""
    password = _prompt_for_password()

    async def run_command(session: AsyncSession, now: datetime) -> str:
        data = administrators.AdministratorInput(email=email, password=password)
        administrator = await administrators.get_administrator_by_email(session, email=data.email)
        actor = await _get_actor(session, administrator.organisation_id)
        await accounts.change_password(
            session,
            actor=actor,
            account=administrator,
            password_hash=await hash_password(data.password),
            now=now,
        )
        return f"Changed the password of {administrator.login}."

    _run_operation(run_command)


@cli.command()
def create_api_key(organisation_id: IdOption, name: TextOption) -> None:
    """Create a key for the integration API and print it. It cannot be displayed again."""

    async def run_command(session: AsyncSession, now: datetime) -> str:
        data = api_keys.ApiKeyInput(name=name)
        actor = await _get_actor(session, organisation_id)
        return (await api_keys.create_api_key(session, actor=actor, data=data, now=now)).secret

    _run_operation(run_command)


def _prompt_for_password() -> str:
    password: str = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    return password


async def _get_actor(session: AsyncSession, organisation_id: UUID) -> Actor:
    organisation = await organisations.get_organisation(session, organisation_id=organisation_id)
    return build_command_actor(organisation)


def _run_operation(operation: Operation) -> None:
    try:
        typer.echo(asyncio.run(_run_in_transaction(operation)))
    except ValidationError as error:
        lines = [f"Invalid {detail['loc'][0]}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(lines)) from None
    except TikraError as error:
        raise SystemExit(str(error)) from None
    except DATABASE_UNAVAILABLE_ERRORS as error:
        raise SystemExit(f"Cannot use the database at DATABASE_URL: {error.args[0]}") from None


async def _run_in_transaction(operation: Operation) -> str:
    settings = load_settings(DatabaseSettings)
    async with (
        open_database(settings.database_url) as database,
        database.create_write_session() as session,
    ):
        output = await operation(session, datetime.now(UTC))
        await session.commit()
    return output
