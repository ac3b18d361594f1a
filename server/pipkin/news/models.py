from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from pipkin.core.database import Base
from pipkin.core.translations import forbid_blank_translation, require_translation
from pipkin.news.rules import MAX_IMPORTANCE, Country


class Article(Base):
    __tablename__ = "articles"
    __table_args__ = (
        require_translation("title"),
        require_translation("body"),
        forbid_blank_translation("title"),
        forbid_blank_translation("summary"),
        forbid_blank_translation("body"),
        CheckConstraint(r"source ~ '\S'", name="source_not_blank"),
        Index(None, "published_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    title_en: Mapped[str | None]
    title_ja: Mapped[str | None]
    summary_en: Mapped[str | None]
    summary_ja: Mapped[str | None]
    body_en: Mapped[str | None]
    body_ja: Mapped[str | None]
    source: Mapped[str]
    # An array cannot have a foreign key, so a trigger of migration 0002 checks the codes.
    pair_codes: Mapped[list[str]] = mapped_column(server_default="{}")
    # A future time schedules the article.
    published_at: Mapped[datetime] = mapped_column(server_default=func.now())


class EconomicEvent(Base):
    """`select_translation(EconomicEvent, "name", language)` selects the name."""

    __tablename__ = "economic_events"
    __table_args__ = (
        require_translation("name"),
        forbid_blank_translation("name"),
        CheckConstraint(f"importance BETWEEN 1 AND {MAX_IMPORTANCE}", name="importance_range"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    at: Mapped[datetime] = mapped_column(index=True)
    country: Mapped[Country]
    name_en: Mapped[str | None]
    name_ja: Mapped[str | None]
    importance: Mapped[int]
    forecast: Mapped[str | None]
    previous: Mapped[str | None]
    actual: Mapped[str | None]
    # Set by the minute job after the last batch of notifications.
    notified_at: Mapped[datetime | None]
