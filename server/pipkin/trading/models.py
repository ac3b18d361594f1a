from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column

from pipkin.accounts.models import Profile
from pipkin.accounts.rules import STARTING_CASH_JPY
from pipkin.core.database import Base
from pipkin.market.models import Pair
from pipkin.trading.rules import Direction


class PredictionStatus(StrEnum):
    OPEN = "open"
    SETTLED = "settled"
    VOID = "void"


# Literal SQL: a prepared statement with a parameter here could not use the partial indexes.
IS_OPEN = text("predictions.status = 'open'")
IS_SETTLED = text("predictions.status = 'settled'")
IS_UNSEEN_RESULT = text("predictions.status <> 'open' AND NOT predictions.result_seen")


class Prediction(Base):
    __tablename__ = "predictions"
    __table_args__ = (
        CheckConstraint("lots IN (1, 2, 5, 10)", name="lots_allowed"),
        CheckConstraint("(status = 'open') = (record_index IS NULL)", name="ended_in_record"),
        CheckConstraint("(status = 'settled') = (pnl_jpy IS NOT NULL)", name="settled_has_pnl"),
        UniqueConstraint("user_id", "record_index"),
        # The predicate keeps PostgreSQL from choosing this index for queries by `record_index`.
        Index(
            None,
            "user_id",
            "exit_at",
            postgresql_include=["pnl_jpy"],
            postgresql_where=text("exit_at IS NOT NULL"),
        ),
        Index("ix_predictions_open", "user_id", postgresql_where=IS_OPEN),
        Index("ix_predictions_due", "settles_at", "entry_at", postgresql_where=IS_OPEN),
        Index(
            "ix_predictions_settled",
            "exit_at",
            postgresql_include=["user_id", "pnl_jpy"],
            postgresql_where=IS_SETTLED,
        ),
        Index(
            "ix_predictions_unseen", "user_id", "record_index", postgresql_where=IS_UNSEEN_RESULT
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(Profile.id, ondelete="CASCADE"))
    pair_code: Mapped[str] = mapped_column(ForeignKey(Pair.code))
    direction: Mapped[Direction]
    lots: Mapped[int]
    entry_price: Mapped[Decimal]
    entry_at: Mapped[datetime]
    settles_at: Mapped[datetime]
    margin_jpy: Mapped[int] = mapped_column(BigInteger)
    status: Mapped[PredictionStatus] = mapped_column(server_default="open")

    # Set when the prediction ends, settled or void.
    exit_at: Mapped[datetime | None]
    record_index: Mapped[int | None]
    cash_after_jpy: Mapped[int | None] = mapped_column(BigInteger)
    result_seen: Mapped[bool] = mapped_column(server_default=false())

    # Set only when it is settled.
    exit_price: Mapped[Decimal | None]
    jpy_conversion_rate: Mapped[Decimal | None]
    pips: Mapped[Decimal | None]
    pnl_jpy: Mapped[int | None] = mapped_column(BigInteger)
    closed_early: Mapped[bool] = mapped_column(server_default=false())
    xp_gained: Mapped[int | None]
    level_before: Mapped[int | None]
    level_after: Mapped[int | None]
    xp_after: Mapped[int | None]
    title_codes: Mapped[list[str]] = mapped_column(server_default="{}")


class BalanceReset(Base):
    __tablename__ = "balance_resets"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(Profile.id, ondelete="CASCADE"), primary_key=True
    )
    record_index: Mapped[int] = mapped_column(primary_key=True)
    cash_before_jpy: Mapped[int] = mapped_column(BigInteger)
    cash_after_jpy: Mapped[int] = mapped_column(BigInteger)
    at: Mapped[datetime]


class TradeRecord(Base):
    """A user's running totals, changed only under the profile lock.

    Ended predictions and resets are the record's entries. `record_index` numbers them from 1.
    """

    __tablename__ = "trade_records"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(Profile.id, ondelete="CASCADE"), primary_key=True
    )
    entry_count: Mapped[int] = mapped_column(server_default="0")
    trade_count: Mapped[int] = mapped_column(server_default="0")
    win_count: Mapped[int] = mapped_column(server_default="0")
    loss_count: Mapped[int] = mapped_column(server_default="0")
    total_pnl_jpy: Mapped[int] = mapped_column(BigInteger, server_default="0")
    win_streak: Mapped[int] = mapped_column(server_default="0")
    best_win_streak: Mapped[int] = mapped_column(server_default="0")
    full_hour_count: Mapped[int] = mapped_column(server_default="0")
    pair_codes: Mapped[list[str]] = mapped_column(server_default="{}")
    # The sum of every settled trade's yen per pip: what a spread of one pip would have cost.
    total_pip_value_jpy: Mapped[int] = mapped_column(BigInteger, server_default="0")
    # The highest cash since the last reset.
    peak_cash_jpy: Mapped[int] = mapped_column(BigInteger, server_default=str(STARTING_CASH_JPY))
    # The largest fall of cash from `peak_cash_jpy`, as a fraction of it.
    max_drawdown: Mapped[float] = mapped_column(server_default="0")


class PairSentiment(Base):
    """A snapshot of a pair's open predictions, refreshed each minute."""

    __tablename__ = "pair_sentiments"

    pair_code: Mapped[str] = mapped_column(ForeignKey(Pair.code), primary_key=True)
    user_count: Mapped[int]
    up_percent: Mapped[int]
