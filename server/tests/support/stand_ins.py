from datetime import UTC, datetime
from decimal import Decimal

# A Wednesday, at 09:41:18 JST.
START_TIME = datetime(2027, 1, 6, 0, 41, 18, tzinfo=UTC)
START_PRICES = {
    "USD/JPY": Decimal("150.000"),
    "EUR/JPY": Decimal("165.000"),
    "GBP/JPY": Decimal("195.000"),
    "AUD/JPY": Decimal("100.000"),
    "EUR/USD": Decimal("1.10000"),
    "GBP/USD": Decimal("1.30000"),
}


class FrozenClock:
    def __init__(self):
        self.time = START_TIME

    def get_time(self):
        return self.time

    def advance_to(self, target_time):
        self.time = target_time


class RecordingMailer:
    def __init__(self):
        self.codes_by_email = {}

    async def send_login_code(self, *, email, code, language):
        self.codes_by_email[email] = code


class ConstantFeed:
    """Repeats the previous minute's prices."""

    def get_prices(self, *, minute, previous_prices, event_multipliers):
        return previous_prices or START_PRICES
