from decimal import Decimal


async def complete_trade(user, market, *, price_change, pair_code="USD/JPY"):
    """Open 1 lot Up, move the price by `price_change`, close early and return the result."""
    prediction = await user.open_prediction(pair_code=pair_code)
    await market.set_prices({pair_code: Decimal(prediction["entry_price"]) + Decimal(price_change)})
    return await user.close_prediction(prediction)
