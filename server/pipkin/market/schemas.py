from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal

from pydantic import Field

from pipkin.core.schemas import Schema

PairCode = Annotated[str, Field(pattern=r"^[A-Z]{3}/[A-Z]{3}$", examples=["USD/JPY"])]


class PricePoint(Schema):
    price: Decimal
    at: datetime


class PairResponse(Schema):
    code: str
    unlock_level: int
    pip_size: Decimal
    price: Decimal
    price_updated_at: datetime
    jpy_conversion_rate: Decimal
    """Yen per unit of the quote currency."""
    history: list[PricePoint]
    """The ticks of the hour that ends at `price_updated_at`, oldest first."""


class TickEvent(Schema):
    type: Literal["tick"] = "tick"
    pair: str
    price: Decimal
    at: datetime
    jpy_conversion_rate: Decimal
