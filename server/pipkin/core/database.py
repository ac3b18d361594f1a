"""The declarative base and the engine."""

from collections.abc import Mapping
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

import asyncpg
from sqlalchemy import (
    DateTime,
    Enum,
    Executable,
    MetaData,
    PoolProxiedConnection,
    Result,
    Text,
    event,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.exc import DBAPIError, DisconnectionError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SECONDS = 10

SessionFactory = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        StrEnum: Enum(StrEnum, values_callable=lambda enum: [member.value for member in enum]),
    }


def create_database_engine(database_url: str) -> AsyncEngine:
    """Create an engine for a `postgresql://` URL."""
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=lambda: _open_connection(database_url),
        pool_size=10,
        max_overflow=0,
        # Statement parameters include e-mail addresses, which must not reach a log.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", _replace_closed_connection)
    return engine


def _replace_closed_connection(_: object, __: object, connection: PoolProxiedConnection) -> None:
    """Reconnect after a database restart, without the round trips of `pool_pre_ping`."""
    if connection.driver_connection is None or connection.driver_connection.is_closed():
        raise DisconnectionError


async def _open_connection(database_url: str) -> asyncpg.Connection:
    try:
        # asyncpg parses the URL itself, so libpq parameters such as `sslmode` work.
        return await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except asyncpg.PostgresError as error:
        # SQLAlchemy would report "the database system is starting up" like a failed statement.
        raise ConnectionError(str(error)) from error


def is_connection_failure(error: Exception) -> bool:
    """Return whether `error` means that the database is unavailable, so a retry may succeed."""
    if isinstance(error, DBAPIError):
        return error.connection_invalidated
    return isinstance(error, OSError | PoolTimeoutError)


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def execute_column_query(
    session: AsyncSession, query: Executable, parameters: Mapping[str, object]
) -> Result[*tuple[Any, ...]]:
    """Execute a frequent `query` without the ORM's per-call work. Nothing is flushed first."""
    connection = await session.connection()
    return await connection.execute(query, parameters)
