from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pipkin.accounts.models import Profile
from pipkin.core.database import Base
from pipkin.core.translations import forbid_blank_translation, require_translation


class LessonPractice(StrEnum):
    """The screen on which a user can try what a lesson teaches."""

    TRADE = "trade"
    CALENDAR = "calendar"
    ANALYSIS = "analysis"
    GOAL = "goal"
    GO_REAL = "go_real"


class Lesson(Base):
    __tablename__ = "lessons"
    __table_args__ = (
        require_translation("title"),
        require_translation("lines"),
        forbid_blank_translation("title"),
        forbid_blank_translation("summary"),
        # Migration 0002 defines these functions.
        CheckConstraint(
            "are_lesson_lines_valid(lines_en) AND are_lesson_lines_valid(lines_ja)",
            name="lines_valid",
        ),
        CheckConstraint(
            "are_lesson_questions_valid(questions_en) AND are_lesson_questions_valid(questions_ja)",
            name="questions_valid",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    sort_order: Mapped[int]
    title_en: Mapped[str | None]
    title_ja: Mapped[str | None]
    summary_en: Mapped[str | None]
    summary_ja: Mapped[str | None]
    lines_en: Mapped[list[dict[str, str]] | None] = mapped_column(JSONB(none_as_null=True))
    lines_ja: Mapped[list[dict[str, str]] | None] = mapped_column(JSONB(none_as_null=True))
    questions_en: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB(none_as_null=True))
    questions_ja: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB(none_as_null=True))
    practice: Mapped[LessonPractice] = mapped_column(server_default=LessonPractice.TRADE)


class LessonRead(Base):
    __tablename__ = "lesson_reads"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(Profile.id, ondelete="CASCADE"), primary_key=True
    )
    lesson_id: Mapped[UUID] = mapped_column(
        ForeignKey(Lesson.id, ondelete="CASCADE"), primary_key=True
    )
