import math
from datetime import datetime, timedelta
from decimal import Decimal
from itertools import pairwise
from statistics import pstdev

import pytest

from pipkin.market.price_feed import RandomWalkFeed
from tests.support.stand_ins import START_PRICES

MIDNIGHT = datetime.fromisoformat("2027-01-04T00:00:00Z")


def get_next_prices(*, minute=MIDNIGHT, previous_prices=START_PRICES, seed="test", **multipliers):
    return RandomWalkFeed(seed).get_prices(
        minute=minute, previous_prices=previous_prices, event_multipliers=multipliers
    )


def calculate_deviation(price_history, pair_code):
    """Return the standard deviation of consecutive log returns, in basis points."""
    return pstdev(
        10_000 * math.log(later[pair_code] / earlier[pair_code])
        for earlier, later in pairwise(price_history)
    )


@pytest.fixture(scope="module")
def price_history():
    """The prices of each minute of 21 days."""
    history = [get_next_prices()]
    for index in range(1, 21 * 24 * 60):
        minute = MIDNIGHT + timedelta(minutes=index)
        history.append(get_next_prices(minute=minute, previous_prices=history[-1]))
    return history


@pytest.mark.parametrize(
    ("pair_code", "market_deviation"),
    [
        ("USD/JPY", 9.6),
        ("EUR/JPY", 8.5),
        ("GBP/JPY", 9.1),
        ("AUD/JPY", 10.5),
        ("EUR/USD", 6.9),
        ("GBP/USD", 7.4),
    ],
)
def test_hourly_moves_are_within_15_percent_of_the_market(
    price_history, pair_code, market_deviation
):
    deviation = calculate_deviation(price_history[::60], pair_code)

    assert deviation == pytest.approx(market_deviation, rel=0.15)


@pytest.mark.parametrize(("utc_hour", "expected_deviation"), [(13, 1.81), (22, 0.73)])
def test_step_size_depends_on_the_hour(price_history, utc_hour, expected_deviation):
    deviations = [
        calculate_deviation(price_history[start_index : start_index + 60], "USD/JPY")
        for start_index in range(utc_hour * 60, len(price_history), 24 * 60)
    ]

    assert sum(deviations) / len(deviations) == pytest.approx(expected_deviation, rel=0.1)


@pytest.mark.parametrize("currency", ["EUR", "GBP"])
def test_cross_rates_agree_to_the_last_decimal(price_history, currency):
    largest_difference = max(
        abs(prices[f"{currency}/USD"] - prices[f"{currency}/JPY"] / prices["USD/JPY"])
        for prices in price_history
    )

    assert largest_difference <= Decimal("0.000005")


def test_jpy_pairs_have_3_decimals_and_usd_pairs_5():
    decimal_counts = {code: -price.as_tuple().exponent for code, price in get_next_prices().items()}

    assert decimal_counts == {
        "USD/JPY": 3,
        "EUR/JPY": 3,
        "GBP/JPY": 3,
        "AUD/JPY": 3,
        "EUR/USD": 5,
        "GBP/USD": 5,
    }


def test_another_seed_gives_other_prices():
    assert get_next_prices(seed="first") != get_next_prices(seed="second")


def test_event_multiplies_the_step_of_its_currency():
    # A JPY multiplier of 0 isolates the dollar's step.
    normal_step = get_next_prices(JPY=0)["USD/JPY"] - 150
    event_step = get_next_prices(JPY=0, USD=3)["USD/JPY"] - 150

    assert abs(normal_step) > Decimal("0.002")
    assert event_step == pytest.approx(3 * normal_step, abs=Decimal("0.002"))


def test_event_leaves_other_currencies_unchanged():
    assert get_next_prices(USD=3)["EUR/JPY"] == get_next_prices()["EUR/JPY"]
