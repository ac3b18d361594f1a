import pytest

from dev.price_feeds import FixtureFeed
from tests.support.stand_ins import START_PRICES, START_TIME


@pytest.fixture
def create_feed(tmp_path):
    def create_feed_from_text(text):
        fixture_path = tmp_path / "ticks.csv"
        fixture_path.write_text(text, encoding="utf-8")
        return FixtureFeed(fixture_path)

    return create_feed_from_text


def get_next_price(feed, pair_code, previous_prices=START_PRICES):
    prices = feed.get_prices(
        minute=START_TIME, previous_prices=previous_prices, event_multipliers={}
    )
    return str(prices[pair_code])


def test_rows_replay_in_a_loop(create_feed):
    feed = create_feed("USD/JPY\n151\n152.5\n")

    assert [get_next_price(feed, "USD/JPY") for _ in range(3)] == ["151.000", "152.500", "151.000"]


def test_spreadsheet_export_is_accepted(create_feed):
    feed = create_feed("\ufeffUSD/JPY, EUR/USD\r\n151, 1.2\r\n\r\n")

    assert get_next_price(feed, "EUR/USD") == "1.20000"


def test_pair_without_a_column_keeps_its_price(create_feed):
    assert get_next_price(create_feed("USD/JPY\n151\n"), "EUR/JPY") == "165.000"


def test_pair_without_a_column_starts_at_its_initial_price(create_feed):
    assert get_next_price(create_feed("USD/JPY\n151\n"), "EUR/JPY", previous_prices={}) == "163.000"


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("USD/JPY\n", "the file has no row of prices"),
        ("USD/JPY,CHF/JPY\n150,170\n", "column 'CHF/JPY' is not a pair code"),
        ("USD/JPY\n150\n0\n", "line 3: '0' is not a price of USD/JPY"),
        ("USD/JPY\nNaN\n", "line 2: 'NaN' is not a price of USD/JPY"),
        ("USD/JPY,EUR/JPY\n150\n", "line 2: '' is not a price of EUR/JPY"),
        ("USD/JPY\n150,250\n", "line 2: more values than columns"),
    ],
)
def test_invalid_file_names_the_cause(create_feed, text, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        create_feed(text)
