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


async def test_unrealized_pnl_changes_the_order(create_user, market):
    first_user = await create_user("up")
    second_user = await create_user("down")
    await create_user("idle")
    await first_user.open_prediction(direction="up")
    await second_user.open_prediction(direction="down")

    await market.set_prices({"USD/JPY": Decimal("149.900")})

    ranking = await first_user.get_json("/rankings/assets")
    assert [(entry["nickname"], entry["amount_jpy"]) for entry in ranking["items"]] == [
        ("down", 1_001_000),
        ("idle", 1_000_000),
        ("up", 999_000),
    ]


async def test_an_entry_has_the_nickname_and_the_level(create_user, refresh_rankings):
    user = await create_user("みなと", level=7, cash_jpy=-5_000)

    await refresh_rankings()

    assert (await user.get_json("/rankings/assets"))["items"] == [
        {"rank": 1, "user_id": user.id, "nickname": "みなと", "level": 7, "amount_jpy": -5_000}
    ]


async def test_a_user_below_the_top_100_gets_their_own_rank(
    user, insert_profiles, refresh_rankings
):
    await insert_profiles(range(1_000_001, 1_000_142))

    await refresh_rankings()

    ranking = await user.get_json("/rankings/assets")
    assert [entry["rank"] for entry in ranking["items"]] == list(range(1, 101))
    assert ranking["current_user_entry"]["rank"] == 142
    assert ranking["ranked_user_count"] == 142


async def test_the_list_has_100_entries_when_more_users_tie(
    user, insert_profiles, refresh_rankings
):
    await insert_profiles(150 * [1_000_000])

    await refresh_rankings()

    ranking = await user.get_json("/rankings/assets")
    assert [entry["rank"] for entry in ranking["items"]] == 100 * [1]
    assert ranking["current_user_entry"]["rank"] == 1


async def test_a_user_who_drops_out_of_the_top_100_leaves_the_list(
    user, insert_profiles, refresh_rankings
):
    await refresh_rankings()
    await insert_profiles(100 * [2_000_000])

    await refresh_rankings()

    ranking = await user.get_json("/rankings/assets")
    assert user.id not in [entry["user_id"] for entry in ranking["items"]]
    assert ranking["current_user_entry"]["rank"] == 101
