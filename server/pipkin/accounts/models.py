from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from pipkin.accounts.rules import MAX_STAMINA, STARTING_CASH_JPY
from pipkin.auth.models import User
from pipkin.core.database import Base


class Profile(Base):
    __tablename__ = "profiles"
    __table_args__ = (
        CheckConstraint(f"stamina BETWEEN 0 AND {MAX_STAMINA}", name="stamina_range"),
        CheckConstraint("level >= 1 AND xp >= 0", name="level_range"),
        CheckConstraint("(goal_amount IS NULL) = (goal_date IS NULL)", name="goal_complete"),
    )

    id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    nickname: Mapped[str]
    # The "C" collation lets the unique index serve prefix searches.
    nickname_key: Mapped[str] = mapped_column(Text(collation="C"), unique=True)
    level: Mapped[int] = mapped_column(server_default="1")
    # XP earned within the current level.
    xp: Mapped[int] = mapped_column(server_default="0")
    cash_jpy: Mapped[int] = mapped_column(BigInteger, server_default=str(STARTING_CASH_JPY))
    # The value at `stamina_updated_at`; `rules.regenerate_stamina` gives the current one.
    stamina: Mapped[int] = mapped_column(server_default=str(MAX_STAMINA))
    stamina_updated_at: Mapped[datetime] = mapped_column(server_default=func.now())
    goal_amount: Mapped[int | None] = mapped_column(BigInteger)
    goal_date: Mapped[date | None]
    goal_reached_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
