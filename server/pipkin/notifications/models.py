from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column

from pipkin.accounts.models import Profile
from pipkin.core.database import Base


class NotificationKind(StrEnum):
    TRADE_SETTLED = "trade_settled"
    REPLY = "reply"
    LIKE = "like"
    FOLLOW = "follow"
    IMPORTANT_EVENT = "important_event"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint(
            "subject_id", "user_id", "kind", "actor_id", postgresql_nulls_not_distinct=True
        ),
        Index(None, "user_id", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT is_read")),
        Index(None, "actor_id", postgresql_where=text("actor_id IS NOT NULL")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(Profile.id, ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    # By kind: the prediction, the reply, the liked post, the follower or the economic event.
    subject_id: Mapped[UUID]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey(Profile.id, ondelete="CASCADE"))
    is_read: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime] = mapped_column(index=True)


class NotificationOptOut(Base):
    """A kind of notification that the user has switched off."""

    __tablename__ = "notification_opt_outs"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(Profile.id, ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)
