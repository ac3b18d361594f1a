from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy import Subquery, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.accounts.service import lock_profile
from pipkin.core.language import Language
from pipkin.core.shipped_content import claim_content_files
from pipkin.core.translations import select_translation
from pipkin.progression.service import grant_titles
from pipkin.progression.titles import Metrics
from pipkin.school.errors import LessonNotFoundError
from pipkin.school.models import Lesson, LessonRead
from pipkin.school.schemas import LessonResponse

CONTENT_DIRECTORY = Path(__file__).parent / "content"


async def load_shipped_lessons(session: AsyncSession) -> None:
    for values in await claim_content_files(session, model=Lesson, directory=CONTENT_DIRECTORY):
        session.add(Lesson(**values))


async def list_lessons(
    session: AsyncSession, *, user_id: UUID, language: Language
) -> list[LessonResponse]:
    lessons = _select_lessons(user_id, language)
    rows = await session.execute(select(lessons).order_by(lessons.columns.order))
    return [LessonResponse.model_validate(row) for row in rows]


async def get_lesson(
    session: AsyncSession, *, lesson_id: UUID, user_id: UUID, language: Language
) -> LessonResponse:
    lessons = _select_lessons(user_id, language)
    row = (await session.execute(select(lessons).where(lessons.columns.id == lesson_id))).first()
    if row is None:
        raise LessonNotFoundError(lesson_id)
    return LessonResponse.model_validate(row)


async def mark_lesson_read(
    session: AsyncSession, *, lesson_id: UUID, user_id: UUID, now: datetime
) -> list[str]:
    """Record the read once, and return the codes of the titles that it earns."""
    # Reads made offline arrive together. Without the lock, none would count the others.
    await lock_profile(session, user_id=user_id)
    if not await session.scalar(select(exists().where(Lesson.id == lesson_id))):
        raise LessonNotFoundError(lesson_id)
    await session.execute(
        insert(LessonRead).values(user_id=user_id, lesson_id=lesson_id).on_conflict_do_nothing()
    )
    metrics = await get_lesson_metrics(session, user_id=user_id)
    [title_codes] = await grant_titles(session, user_metrics=[(user_id, metrics)], now=now)
    return title_codes


async def get_lesson_metrics(session: AsyncSession, *, user_id: UUID) -> Metrics:
    result = await session.execute(
        select(func.count(LessonRead.lesson_id), func.count())
        .select_from(Lesson)
        .outerjoin(
            LessonRead, (LessonRead.lesson_id == Lesson.id) & (LessonRead.user_id == user_id)
        )
    )
    read_lesson_count, lesson_count = result.one()
    return {"read_lesson_count": read_lesson_count, "lesson_count": lesson_count}


def _select_lessons(user_id: UUID, language: Language) -> Subquery:
    """Return a subquery, so that filtering it does not renumber `order`."""
    questions = select_translation(Lesson, "questions", language)
    is_read = exists().where(LessonRead.lesson_id == Lesson.id, LessonRead.user_id == user_id)
    return select(
        Lesson.id,
        func.row_number().over(order_by=(Lesson.sort_order, Lesson.id)).label("order"),
        select_translation(Lesson, "title", language),
        select_translation(Lesson, "summary", language),
        select_translation(Lesson, "lines", language),
        func.coalesce(questions, func.jsonb_build_array()).label("questions"),
        Lesson.practice,
        is_read.label("is_read"),
    ).subquery()
