from collections.abc import Mapping
from datetime import datetime, timedelta
from decimal import Decimal

MAX_PRICE_AGE = timedelta(minutes=2)
HISTORY_DURATION = timedelta(hours=1)
PRICE_PRECISIONS = {"JPY": Decimal("0.001"), "USD": Decimal("0.00001")}

Prices = Mapping[str, Decimal]
"""One minute's price of every pair, by pair code."""


def split_pair_code(pair_code: str) -> tuple[str, str]:
    """Return the base currency and the quote currency."""
    base_currency, quote_currency = pair_code.split("/")
    return base_currency, quote_currency


def round_price(pair_code: str, price: Decimal) -> Decimal:
    _, quote_currency = split_pair_code(pair_code)
    return price.quantize(PRICE_PRECISIONS[quote_currency])


def get_jpy_conversion_rate(pair_code: str, prices: Prices) -> Decimal:
    _, quote_currency = split_pair_code(pair_code)
    return Decimal(1) if quote_currency == "JPY" else prices[f"{quote_currency}/JPY"]


def is_price_stale(tick_at: datetime, now: datetime) -> bool:
    return now - tick_at > MAX_PRICE_AGE
