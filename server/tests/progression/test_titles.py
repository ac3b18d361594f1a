import pytest

from pipkin.progression.titles import list_qualified_title_codes
from tests.support.trading import complete_trade


@pytest.mark.parametrize(
    ("title_code", "metric", "target"),
    [
        ("first_trade", "trade_count", 1),
        ("win_streak_10", "best_win_streak", 10),
        ("five_pairs", "pair_count", 5),
        ("level_10", "level", 10),
    ],
)
def test_title_qualifies_at_its_target(title_code, metric, target):
    assert title_code not in list_qualified_title_codes({metric: target - 1})
    assert title_code in list_qualified_title_codes({metric: target})


async def test_title_is_granted_once(user, market):
    first_result = await complete_trade(user, market, price_change="0")
    second_result = await complete_trade(user, market, price_change="0")

    assert (first_result["title_codes"], second_result["title_codes"]) == (["first_trade"], [])


async def test_title_belongs_to_the_first_qualifying_result_of_a_batch(user, market):
    await user.open_prediction()
    await user.open_prediction()

    await market.advance_clock(minutes=61)

    results = (await user.get_json("/unseen-results"))["items"]
    assert [result["title_codes"] for result in results] == [["first_trade", "full_hour_1"], []]


async def test_tenth_consecutive_win_earns_the_streak_title(user, market):
    results = [await complete_trade(user, market, price_change="0.010") for _ in range(10)]

    assert results[-1]["title_codes"] == ["trades_10", "win_streak_10"]


@pytest.mark.parametrize("price_change", ["0", "-0.010"])
async def test_trade_without_a_profit_ends_the_streak(user, market, execute_sql, price_change):
    await execute_sql("UPDATE trade_records SET win_streak = 9, best_win_streak = 9")

    await complete_trade(user, market, price_change=price_change)

    assert await execute_sql("SELECT win_streak, best_win_streak FROM trade_records") == [(0, 9)]


async def test_fifth_distinct_pair_earns_five_pairs(create_user, market):
    user = await create_user(level=5)
    for pair_code in ("USD/JPY", "USD/JPY", "EUR/JPY", "GBP/JPY", "AUD/JPY"):
        await complete_trade(user, market, pair_code=pair_code, price_change="0")

    result = await complete_trade(user, market, pair_code="EUR/USD", price_change="0")

    assert result["title_codes"] == ["five_pairs"]


async def test_trade_that_reaches_level_10_earns_its_title(create_user, market):
    user = await create_user(level=9, xp=890)

    result = await complete_trade(user, market, price_change="0")

    assert "level_10" in result["title_codes"]
