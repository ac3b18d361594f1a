from tests.support.trading import complete_trade

PATH = "/account/real-cost-estimate"


async def test_a_new_account_has_no_costs(user):
    assert await user.get_json(PATH) == {
        "trade_count": 0,
        "total_pnl_jpy": 0,
        "example_spread_pips": "0.5",
        "spread_cost_jpy": 0,
        "pnl_after_spread_jpy": 0,
        "max_drawdown_percent": 0,
    }


async def test_the_spread_costs_50_yen_for_each_lot_of_a_jpy_pair(user, market):
    await complete_trade(user, market, price_change="0.350")
    await user.close_prediction(await user.open_prediction(lots=5))

    estimate = await user.get_json(PATH)

    assert (estimate["trade_count"], estimate["total_pnl_jpy"]) == (2, 3_500)
    assert (estimate["spread_cost_jpy"], estimate["pnl_after_spread_jpy"]) == (300, 3_200)


async def test_the_spread_of_a_usd_pair_is_converted_to_yen(create_user):
    user = await create_user(level=5)
    await user.close_prediction(await user.open_prediction(pair_code="EUR/USD"))

    assert (await user.get_json(PATH))["spread_cost_jpy"] == 75


async def test_the_drawdown_is_the_deepest_fall_from_a_peak(user, market):
    # Cash goes to 1,250,000, 1,172,500 and 1,272,500.
    for price_change in ["25.000", "-7.750", "10.000"]:
        await complete_trade(user, market, price_change=price_change)

    assert (await user.get_json(PATH))["max_drawdown_percent"] == 6.2
