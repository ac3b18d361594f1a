from datetime import datetime
from decimal import Decimal

from sqlalchemy import CheckConstraint, ForeignKey, true
from sqlalchemy.orm import Mapped, mapped_column

from pipkin.core.database import Base


class Pair(Base):
    __tablename__ = "pairs"

    code: Mapped[str] = mapped_column(primary_key=True)
    unlock_level: Mapped[int]
    pip_size: Mapped[Decimal]
    quote_ccy: Mapped[str]
    active: Mapped[bool] = mapped_column(server_default=true())
    sort_order: Mapped[int]


class PriceTick(Base):
    __tablename__ = "price_ticks"
    __table_args__ = (CheckConstraint("price > 0", name="price_positive"),)

    pair_code: Mapped[str] = mapped_column(ForeignKey(Pair.code), primary_key=True)
    # Always a whole minute.
    at: Mapped[datetime] = mapped_column(primary_key=True)
    price: Mapped[Decimal]
    # Yen per unit of the quote currency in the same minute: 1, or the price of USD/JPY.
    jpy_conversion_rate: Mapped[Decimal]
