"""The declarative base and the engine."""

from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

import asyncpg
from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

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
    return create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg parses the URL itself, so libpq parameters such as `sslmode` work.
        async_creator=lambda: asyncpg.connect(database_url),
        pool_size=10,
        max_overflow=0,
        # Statement parameters include e-mail addresses, which must not reach a log.
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)
