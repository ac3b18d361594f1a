from collections.abc import Iterable
from datetime import datetime, timedelta
from enum import StrEnum
from typing import NamedTuple

from pipkin.market.price_feed import EventMultipliers

MAX_IMPORTANCE = 3
EVENT_EFFECT_DURATION = timedelta(minutes=15)
NOTIFICATION_LEAD_TIME = timedelta(minutes=15)
CALENDAR_LOOKBACK = timedelta(days=2)
CALENDAR_LOOKAHEAD = timedelta(days=7)


class Country(StrEnum):
    JAPAN = "JP"
    UNITED_STATES = "US"
    EURO_AREA = "EU"
    UNITED_KINGDOM = "GB"
    AUSTRALIA = "AU"


CURRENCIES_BY_COUNTRY = {
    Country.JAPAN: "JPY",
    Country.UNITED_STATES: "USD",
    Country.EURO_AREA: "EUR",
    Country.UNITED_KINGDOM: "GBP",
    Country.AUSTRALIA: "AUD",
}


class EventEffect(NamedTuple):
    at: datetime
    country: Country
    importance: int


def calculate_event_multipliers(
    effects: Iterable[EventEffect], minute: datetime
) -> EventMultipliers:
    """Return the multipliers of the step that ends at `minute`.

    Overlapping events of one currency do not compound: the highest importance applies.
    """
    multipliers: dict[str, int] = {}
    for effect in effects:
        if effect.at < minute <= effect.at + EVENT_EFFECT_DURATION:
            currency = CURRENCIES_BY_COUNTRY[effect.country]
            multipliers[currency] = max(effect.importance, multipliers.get(currency, 1))
    return multipliers
