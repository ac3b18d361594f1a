from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    false,
    func,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from pipkin.accounts.models import Profile
from pipkin.community.rules import MAX_POST_LENGTH
from pipkin.core.database import Base
from pipkin.market.models import Pair
from pipkin.trading.models import Prediction

FEED_INDEX_PREDICATE = text("parent_id IS NULL AND body IS NOT NULL AND NOT hidden")


class ReportReason(StrEnum):
    SPAM = "spam"
    HARASSMENT = "harassment"
    SCAM = "scam"
    INAPPROPRIATE = "inappropriate"
    OTHER = "other"


class Post(Base):
    __tablename__ = "posts"
    __table_args__ = (
        CheckConstraint(f"char_length(body) BETWEEN 1 AND {MAX_POST_LENGTH}", name="body_length"),
        Index(None, "sequence_number", postgresql_where=FEED_INDEX_PREDICATE),
        Index(None, "pair_code", "sequence_number", postgresql_where=FEED_INDEX_PREDICATE),
        Index(None, "user_id", "sequence_number", postgresql_where=FEED_INDEX_PREDICATE),
        Index(None, "parent_id", "sequence_number", postgresql_where=text("parent_id IS NOT NULL")),
        Index(None, "prediction_id", postgresql_where=text("prediction_id IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    # NULL once the author's account is deleted.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Profile.id, ondelete="SET NULL"), index=True
    )
    # NULL once the post is deleted. The row stays as the parent of its replies.
    body: Mapped[str | None]
    pair_code: Mapped[str | None] = mapped_column(ForeignKey(Pair.code))
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id"))
    prediction_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Prediction.id, ondelete="SET NULL")
    )
    # Only triggers write the two counts. `reply_count` excludes deleted and hidden replies.
    like_count: Mapped[int] = mapped_column(server_default="0")
    reply_count: Mapped[int] = mapped_column(server_default="0")
    hidden: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class Like(Base):
    __tablename__ = "likes"

    post_id: Mapped[UUID] = mapped_column(ForeignKey(Post.id, ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(Profile.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class Follow(Base):
    __tablename__ = "follows"
    __table_args__ = (
        CheckConstraint("follower_id <> followee_id", name="distinct_users"),
        Index(None, "follower_id", "sequence_number"),
        Index(None, "followee_id", "sequence_number"),
    )

    follower_id: Mapped[UUID] = mapped_column(
        ForeignKey(Profile.id, ondelete="CASCADE"), primary_key=True
    )
    followee_id: Mapped[UUID] = mapped_column(
        ForeignKey(Profile.id, ondelete="CASCADE"), primary_key=True
    )
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey(Profile.id, ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey(Profile.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class PostReport(Base):
    __tablename__ = "post_reports"
    __table_args__ = (UniqueConstraint("post_id", "reporter_id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    post_id: Mapped[UUID] = mapped_column(ForeignKey(Post.id, ondelete="CASCADE"))
    # NULL once the reporter's account is deleted.
    reporter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Profile.id, ondelete="SET NULL"), index=True
    )
    reason: Mapped[ReportReason]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # NULL while the report is open. The operator sets it.
    resolved_at: Mapped[datetime | None]
