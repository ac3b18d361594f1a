from uuid import UUID

from fastapi import APIRouter

from pipkin.auth.dependencies import CurrentUserId
from pipkin.core.dependencies import DatabaseSession, RequestLanguage, RequestTime
from pipkin.core.pagination import Page
from pipkin.school import service
from pipkin.school.schemas import LessonReadResponse, LessonResponse

router = APIRouter(prefix="/lessons", tags=["school"])


@router.get("")
async def list_lessons(
    user_id: CurrentUserId, session: DatabaseSession, language: RequestLanguage
) -> Page[LessonResponse]:
    """Return every lesson in full on one page, which the app caches for offline reading."""
    return Page(items=await service.list_lessons(session, user_id=user_id, language=language))


@router.get("/{lesson_id}")
async def get_lesson(
    lesson_id: UUID, user_id: CurrentUserId, session: DatabaseSession, language: RequestLanguage
) -> LessonResponse:
    return await service.get_lesson(
        session, lesson_id=lesson_id, user_id=user_id, language=language
    )


@router.put("/{lesson_id}/read")
async def mark_lesson_read(
    lesson_id: UUID, user_id: CurrentUserId, session: DatabaseSession, now: RequestTime
) -> LessonReadResponse:
    title_codes = await service.mark_lesson_read(
        session, lesson_id=lesson_id, user_id=user_id, now=now
    )
    return LessonReadResponse(title_codes=title_codes)
