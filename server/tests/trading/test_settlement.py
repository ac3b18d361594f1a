from decimal import Decimal


async def test_due_prediction_settles_at_the_exit_tick(user, market):
    prediction = await user.open_prediction(lots=2)
    await market.set_prices({"USD/JPY": Decimal("150.186")})

    await market.advance_clock(minutes=60)

    result = await user.get_prediction(prediction)
    assert (result["status"], result["pips"], result["pnl_jpy"]) == ("settled", "18.6", 3720)


async def test_settlement_adds_pnl_to_cash(user, market):
    await user.open_prediction(direction="down")
    await market.set_prices({"USD/JPY": Decimal("150.100")})

    await market.advance_clock(minutes=60)

    assert (await user.get_account())["cash_jpy"] == 999_000


async def test_early_close_uses_the_current_tick(user, market):
    prediction = await user.open_prediction()
    await market.set_prices({"USD/JPY": Decimal("150.050")})

    result = await user.close_prediction(prediction)

    assert (result["exit_price"], result["closed_early"]) == ("150.050", True)
