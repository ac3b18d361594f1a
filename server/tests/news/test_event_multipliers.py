import pytest

from tests.support.stand_ins import START_PRICES


class RecordingFeed:
    def __init__(self):
        self.multipliers = []

    def get_prices(self, *, minute, previous_prices, event_multipliers):
        self.multipliers.append(event_multipliers)
        return START_PRICES


@pytest.fixture
def price_feed():
    return RecordingFeed()


async def test_event_multiplies_the_15_steps_after_it(create_event, market, price_feed):
    await create_event(minutes_from_now=1, country="GB", importance=2)

    await market.advance_clock(minutes=17)

    assert price_feed.multipliers[-17:] == [{}] + [{"GBP": 2}] * 15 + [{}]


async def test_single_run_applies_an_event_from_15_minutes_ago(create_event, market, price_feed):
    await create_event(minutes_from_now=-14)

    await market.advance_clock(minutes=1)

    assert price_feed.multipliers[-1] == {"USD": 3}


async def test_overlapping_events_use_the_highest_importance(create_event, market, price_feed):
    await create_event(minutes_from_now=-5, importance=3)
    await create_event(minutes_from_now=0, importance=2)

    await market.advance_clock(minutes=1)

    assert price_feed.multipliers[-1] == {"USD": 3}


async def test_each_currency_has_its_own_multiplier(create_event, market, price_feed):
    await create_event(minutes_from_now=0, country="JP", importance=3)
    await create_event(minutes_from_now=0, country="EU", importance=2)

    await market.advance_clock(minutes=1)

    assert price_feed.multipliers[-1] == {"JPY": 3, "EUR": 2}
