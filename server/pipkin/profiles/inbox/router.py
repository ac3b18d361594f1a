from fastapi import APIRouter

from pipkin.auth.dependencies import CurrentUserId
from pipkin.core.dependencies import DatabaseSession, RequestLanguage
from pipkin.core.pagination import IntegerCursor, Page
from pipkin.notifications import service as notification_service
from pipkin.profiles.inbox import service
from pipkin.profiles.inbox.schemas import MarkReadRequest, NotificationResponse, UnreadCountResponse

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    user_id: CurrentUserId,
    session: DatabaseSession,
    language: RequestLanguage,
    cursor: IntegerCursor = None,
) -> Page[NotificationResponse]:
    """The inbox, newest first."""
    return await service.list_notifications(
        session, user_id=user_id, language=language, cursor=cursor
    )


@router.get("/unread-count")
async def get_unread_count(user_id: CurrentUserId, session: DatabaseSession) -> UnreadCountResponse:
    return await service.get_unread_count(session, user_id=user_id)


@router.put("/read")
async def mark_notifications_read(
    body: MarkReadRequest, user_id: CurrentUserId, session: DatabaseSession
) -> UnreadCountResponse:
    await notification_service.mark_notifications_read(
        session, user_id=user_id, up_to_id=body.up_to_id
    )
    return await service.get_unread_count(session, user_id=user_id)
