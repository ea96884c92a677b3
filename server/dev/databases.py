"""Creates, migrates and drops the databases of development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from psycopg.rows import TupleRow
from sqlalchemy import make_url

from dev.settings import SERVER_DIRECTORY


def add_database_suffix(database_url: str, suffix: str) -> str:
    """Return the address of a sibling database on the same PostgreSQL server."""
    url = make_url(database_url)
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and apply every migration."""
    name = _get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [name]).fetchone() is None:
            try:
                connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
            except psycopg.errors.InsufficientPrivilege:
                raise SystemExit(
                    f"Cannot create the database {name}. As a PostgreSQL superuser, run: "
                    f'ALTER ROLE "{connection.info.user}" CREATEDB'
                ) from None
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(database_url: str, *, suffix: str) -> Iterator[str]:
    """Yield the address of a new, migrated sibling of database_url, and drop it afterwards."""
    temporary_url = add_database_suffix(database_url, suffix)
    drop_database(temporary_url)
    try:
        prepare_database(temporary_url)
        yield temporary_url
    finally:
        drop_database(temporary_url)


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def drop_database(database_url: str) -> None:
    name = sql.Identifier(_get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def connect_to_server(database_url: str) -> psycopg.Connection[TupleRow]:
    """Connect to the maintenance database, or exit with one line that says what to do."""
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0].rpartition(": ")[2].strip()
        raise SystemExit(
            f"Cannot connect to {make_url(database_url)} ({cause}). "
            "Start PostgreSQL, or set DATABASE_URL in .env (see .env.example)."
        ) from None


def _get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise SystemExit("DATABASE_URL must end with a database name (see .env.example).")
    return name
