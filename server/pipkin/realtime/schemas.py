"""The messages of `/ws`."""

from datetime import datetime
from enum import IntEnum
from typing import Annotated, Literal

from pydantic import Field, RootModel

from pipkin.community.schemas import PostNewEvent, PostReplyEvent
from pipkin.core.schemas import Schema
from pipkin.market.schemas import PairCode, TickEvent
from pipkin.notifications.schemas import NotifyEvent
from pipkin.trading.schemas import PredictionSettledEvent


class CloseCode(IntEnum):
    INVALID_MESSAGE = 1008
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401


class AuthenticateMessage(Schema):
    type: Literal["authenticate"]
    token: str


class SubscribeMessage(Schema):
    """Replaces the set of pairs whose ticks the socket receives."""

    type: Literal["subscribe"]
    pairs: Annotated[list[PairCode], Field(max_length=50)]


class HeartbeatEvent(Schema):
    """Acknowledges each client message, and repeats so that a client can detect silence."""

    type: Literal["heartbeat"] = "heartbeat"
    server_time: datetime


class ClientMessage(RootModel[AuthenticateMessage | SubscribeMessage]):
    pass


class ServerEvent(
    RootModel[
        HeartbeatEvent
        | TickEvent
        | PredictionSettledEvent
        | NotifyEvent
        | PostNewEvent
        | PostReplyEvent
    ]
):
    pass
