"""Creates, migrates and drops development and test databases."""

import asyncio
import os
from pathlib import Path

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql://localhost/pipkin"
PYPROJECT_PATH = Path(__file__).parents[1] / "pyproject.toml"


def get_database_url(database_name: str | None = None) -> str:
    """Return `DATABASE_URL`, or the URL of `database_name` on the same PostgreSQL server."""
    database_url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    return _replace_database_name(database_url, database_name) if database_name else database_url


async def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    try:
        connection = await asyncpg.connect(database_url)
        await connection.close()
    except asyncpg.InvalidCatalogNameError:
        await execute_database_command(database_url, "CREATE DATABASE %I")
    config = Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})
    # Alembic's environment starts its own event loop.
    await asyncio.to_thread(command.upgrade, config, "head")


async def drop_database(database_url: str) -> None:
    await execute_database_command(database_url, "DROP DATABASE IF EXISTS %I WITH (FORCE)")


async def execute_database_command(database_url: str, template: str) -> None:
    """Run `template`, with the database's quoted name for `%I`, from the maintenance database."""
    connection = await asyncpg.connect(_replace_database_name(database_url, "postgres"))
    try:
        name = make_url(database_url).database
        statement = await connection.fetchval("SELECT format($1, $2::text)", template, name)
        await connection.execute(statement)
    finally:
        await connection.close()


def _replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)
