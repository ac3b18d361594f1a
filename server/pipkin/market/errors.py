from decimal import Decimal

from pipkin.core.errors import ApiError


class PairNotFoundError(ApiError):
    status_code = 404
    code = "pair_not_found"

    def __init__(self, pair_code: str) -> None:
        super().__init__(f"No active pair has pair_code {pair_code}.", field="pair_code")


class MarketClosedError(ApiError):
    status_code = 409
    code = "market_closed"

    def __init__(self) -> None:
        super().__init__("Market closed or price delayed")


class PriceChangedError(ApiError):
    status_code = 409
    code = "price_changed"

    def __init__(self, price: Decimal) -> None:
        super().__init__(f"expected_price differs from the current price {price}.", price=price)
