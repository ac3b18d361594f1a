from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from pipkin.accounts.models import Profile
from pipkin.core.database import Base


class RankingKind(StrEnum):
    WEEKLY = "weekly"
    ASSETS = "assets"


class RankingSnapshot(Base):
    __tablename__ = "ranking_snapshots"

    kind: Mapped[RankingKind] = mapped_column(primary_key=True)
    refreshed_at: Mapped[datetime]
    ranked_user_count: Mapped[int]


class RankingEntry(Base):
    """A user's row in a snapshot, updated in place by each refresh.

    Most rows change every minute. No index covers `rank` or `amount_jpy`, and each page has room
    for a second version of its rows, so those are heap-only updates and need no vacuum.
    """

    __tablename__ = "ranking_entries"
    __table_args__ = (
        Index("ix_ranking_entries_listed", "kind", postgresql_where=text("is_listed")),
        {"postgresql_with": {"fillfactor": 45}},
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(Profile.id, ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[RankingKind] = mapped_column(primary_key=True)
    # Both are null while the user is unranked.
    rank: Mapped[int | None]
    amount_jpy: Mapped[int | None] = mapped_column(BigInteger)
    # Whether the entry is in the top list. `rank` cannot tell, because any number of users may tie.
    is_listed: Mapped[bool] = mapped_column(server_default=false())
