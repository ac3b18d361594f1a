from typing import Literal
from uuid import UUID

from pipkin.core.schemas import Schema
from pipkin.notifications.models import NotificationKind


class NotificationSettingsResponse(Schema):
    """Whether each `NotificationKind` is switched on."""

    trade_settled: bool
    reply: bool
    like: bool
    follow: bool
    important_event: bool


class NotificationSettingRequest(Schema):
    enabled: bool


class NotifyEvent(Schema):
    """A new inbox entry. It carries no user's text."""

    type: Literal["notify"] = "notify"
    id: int
    kind: NotificationKind
    subject_id: UUID
