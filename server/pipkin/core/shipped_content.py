"""Tracks which content files were loaded, so that each is loaded once per database."""

import tomllib
from pathlib import Path
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from pipkin.core.bulk import build_bulk_insert
from pipkin.core.database import Base
from pipkin.core.language import Language

ColumnValues = dict[str, Any]


class LoadedContentFile(Base):
    """Outlives the row that the file created, so content that an operator deleted stays deleted."""

    __tablename__ = "loaded_content_files"

    table_name: Mapped[str] = mapped_column(primary_key=True)
    slug: Mapped[str] = mapped_column(primary_key=True)


async def claim_content_files(
    session: AsyncSession, *, model: type[Base], directory: Path
) -> list[ColumnValues]:
    """Record the new files in `directory` as loaded, and return their column values.

    The caller inserts them in the same transaction. A concurrent call waits for that transaction
    on the primary key, and then finds no new file.
    """
    values_by_slug = _read_content_files(directory)
    rows = [{"table_name": model.__tablename__, "slug": slug} for slug in values_by_slug]
    new_slugs = set(
        await session.scalars(
            build_bulk_insert(LoadedContentFile, rows)
            .on_conflict_do_nothing()
            .returning(LoadedContentFile.slug)
        )
    )
    return [values for slug, values in values_by_slug.items() if slug in new_slugs]


def _read_content_files(directory: Path) -> dict[str, ColumnValues]:
    """Read the files in name order. `title` in the TOML table `[en]` becomes `title_en`."""
    values_by_slug = {}
    for path in sorted(directory.glob("*.toml")):
        values = tomllib.loads(path.read_text(encoding="utf-8"))
        for language in Language:
            translation = values.pop(language, {})
            values |= {f"{field}_{language}": value for field, value in translation.items()}
        slug = values.pop("slug")
        values_by_slug[slug] = values
    return values_by_slug
