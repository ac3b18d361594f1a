from decimal import Decimal


async def test_total_assets_agree_with_the_account_to_the_yen(
    create_user, market, refresh_rankings
):
    user = await create_user(level=8)
    await user.open_prediction(pair_code="USD/JPY", direction="up", lots=2)
    await user.open_prediction(pair_code="EUR/USD", direction="down")
    await user.open_prediction(pair_code="EUR/USD", direction="down")
    await market.set_prices({"USD/JPY": Decimal("150.357"), "EUR/USD": Decimal("1.10017")})

    await refresh_rankings()

    # +7,140, and twice -255.6069 truncated toward zero.
    ranking = await user.get_json("/rankings/assets")
    assert ranking["current_user_entry"]["amount_jpy"] == 1_006_630
    assert (await user.get_account())["total_assets_jpy"] == 1_006_630
