"""Selects or writes many rows with one statement and one JSON parameter."""

import json
from collections.abc import Iterable, Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    JSON,
    ColumnElement,
    TableValuedAlias,
    Text,
    cast,
    column,
    func,
    literal,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from pipkin.core.database import Base

Rows = Sequence[Mapping[str, object]]
"""At least one row. All rows have the same column names."""


def build_bulk_insert(model: type[Base], rows: Rows) -> Insert:
    source = _build_row_source(model, rows)
    return insert(model).from_select(source.columns.keys(), select(source))


async def update_rows(session: AsyncSession, model: type[Base], rows: Rows) -> None:
    """Update `model` by the primary key in each of `rows`. Loaded entities are not refreshed."""
    source = _build_row_source(model, rows)
    key_columns = {key.name: key for key in model.__table__.primary_key}
    await session.execute(
        update(model)
        .where(*(key == source.columns[name] for name, key in key_columns.items()))
        .values({name: source.columns[name] for name in rows[0] if name not in key_columns})
        .execution_options(synchronize_session=False)
    )


def build_membership_condition(
    attribute: InstrumentedAttribute[UUID], ids: Iterable[UUID]
) -> ColumnElement[bool]:
    """Return `attribute IN ids`. For a long parameter list, PostgreSQL would scan the table."""
    id_text = func.json_array_elements_text(_build_json_parameter(list(ids))).column_valued()
    return attribute.in_(select(cast(id_text, attribute.type)))


def _build_row_source(model: type[Base], rows: Rows) -> TableValuedAlias:
    columns = [column(name, model.__table__.columns[name].type) for name in rows[0]]
    rows_json = _build_json_parameter(rows)
    return func.json_to_recordset(rows_json).table_valued(*columns).render_derived(with_types=True)


def _build_json_parameter(value: object) -> ColumnElement[Any]:
    return cast(literal(json.dumps(value, default=str), Text), JSON)
