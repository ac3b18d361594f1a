from fastapi import APIRouter

from pipkin.auth.dependencies import CurrentUserId
from pipkin.core.dependencies import DatabaseSession
from pipkin.notifications import service
from pipkin.notifications.models import NotificationKind
from pipkin.notifications.schemas import NotificationSettingRequest, NotificationSettingsResponse

router = APIRouter(prefix="/notification-settings", tags=["notifications"])


@router.get("")
async def get_notification_settings(
    user_id: CurrentUserId, session: DatabaseSession
) -> NotificationSettingsResponse:
    return await service.get_settings(session, user_id=user_id)


@router.put("/{kind}")
async def update_notification_setting(
    kind: NotificationKind,
    body: NotificationSettingRequest,
    user_id: CurrentUserId,
    session: DatabaseSession,
) -> NotificationSettingsResponse:
    await service.update_setting(session, user_id=user_id, kind=kind, enabled=body.enabled)
    return await service.get_settings(session, user_id=user_id)
