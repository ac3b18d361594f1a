import pytest

from pipkin.progression.rules import add_xp, calculate_trade_xp
from tests.support.trading import complete_trade


@pytest.mark.parametrize(("pnl_jpy", "expected_xp"), [(1, 20), (0, 10), (-1, 10)])
def test_only_a_profit_earns_the_win_bonus(pnl_jpy, expected_xp):
    assert calculate_trade_xp(pnl_jpy) == expected_xp


@pytest.mark.parametrize(
    ("total_xp", "expected_level", "expected_xp"),
    [
        (99, 1, 99),
        (100, 2, 0),
        (110, 2, 10),
        (299, 2, 199),
        (300, 3, 0),
        (1000, 5, 0),
        (2800, 8, 0),
    ],
)
def test_next_level_costs_100_times_the_level(total_xp, expected_level, expected_xp):
    assert add_xp(level=1, xp=0, gained_xp=total_xp) == (expected_level, expected_xp)


async def test_result_reports_a_level_up(create_user, market):
    user = await create_user(level=2, xp=190)

    result = await complete_trade(user, market, price_change="0.010")

    assert (result["level_before"], result["level_after"]) == (2, 3)
    assert (result["xp_gained"], result["xp_after"]) == (20, 10)


async def test_level_up_unlocks_a_pair(create_user, market):
    user = await create_user(level=2, xp=190)

    await complete_trade(user, market, price_change="0")

    assert (await user.send_order(pair_code="GBP/JPY")).status_code == 200


async def test_zero_pnl_is_neither_a_win_nor_a_loss(user, market, execute_sql):
    await complete_trade(user, market, price_change="0")

    counts = await execute_sql("SELECT trade_count, win_count, loss_count FROM trade_records")
    assert counts == [(1, 0, 0)]
