from datetime import UTC, datetime
from decimal import Decimal

from tests.support.trading import complete_trade


async def test_ties_share_a_rank(user, create_ranked_user):
    for index, pnl_jpy in enumerate([300, -100, 500, 300]):
        await create_ranked_user(f"trader{index}", pnl_jpy=pnl_jpy)

    ranking = await user.get_json("/rankings/weekly")

    ranks = [(entry["rank"], entry["amount_jpy"]) for entry in ranking["items"]]
    assert ranks == [(1, 500), (2, 300), (2, 300), (4, -100)]


async def test_own_entry_agrees_with_the_list(create_ranked_user):
    await create_ranked_user("leader", pnl_jpy=500)
    await create_ranked_user("tied", pnl_jpy=300)
    user = await create_ranked_user("viewer", pnl_jpy=300)

    ranking = await user.get_json("/rankings/weekly")

    assert ranking["current_user_entry"]["rank"] == 2
    assert ranking["current_user_entry"] in ranking["items"]


async def test_the_amount_is_the_sum_of_realized_pnl(user, market):
    await complete_trade(user, market, price_change="0.350")
    await complete_trade(user, market, price_change="-0.100")
    await user.open_prediction()

    await market.set_prices({"USD/JPY": Decimal("151.000")})

    ranking = await user.get_json("/rankings/weekly")
    assert ranking["current_user_entry"]["amount_jpy"] == 2_500


async def test_a_user_with_no_settled_prediction_is_unranked(user, refresh_rankings):
    await user.open_prediction()

    await refresh_rankings()

    ranking = await user.get_json("/rankings/weekly")
    assert ranking["items"] == []
    assert ranking["current_user_entry"] is None
    assert ranking["ranked_user_count"] == 0


async def test_a_user_with_only_a_void_prediction_is_unranked(user, simulate_outage):
    await user.open_prediction()

    await simulate_outage(minutes=25 * 60)

    assert (await user.get_json("/rankings/weekly"))["current_user_entry"] is None


async def test_a_user_with_zero_pnl_is_ranked(create_ranked_user):
    user = await create_ranked_user("even", pnl_jpy=0)

    assert (await user.get_json("/rankings/weekly"))["current_user_entry"]["rank"] == 1


async def test_a_reset_is_not_profit(user, market, refresh_rankings):
    await complete_trade(user, market, price_change="-99.500")
    (await user.post("/account/reset")).raise_for_status()

    await refresh_rankings()

    ranking = await user.get_json("/rankings/weekly")
    assert ranking["current_user_entry"]["amount_jpy"] == -995_000


async def test_the_week_starts_on_monday_at_midnight_jst(
    create_user, clock, market, refresh_rankings
):
    sunday_user = await create_user("sunday")
    monday_user = await create_user("monday")
    clock.advance_to(datetime(2027, 1, 10, 14, 59, 59, tzinfo=UTC))
    await market.minute_job.run_steps()
    await sunday_user.close_prediction(await sunday_user.open_prediction())
    await refresh_rankings()
    sunday_ranking = await sunday_user.get_json("/rankings/weekly")

    clock.advance_to(datetime(2027, 1, 10, 15, 0, 0, tzinfo=UTC))
    await monday_user.close_prediction(await monday_user.open_prediction())
    await refresh_rankings()

    monday_ranking = await sunday_user.get_json("/rankings/weekly")
    assert [entry["nickname"] for entry in sunday_ranking["items"]] == ["sunday"]
    assert [entry["nickname"] for entry in monday_ranking["items"]] == ["monday"]
    assert monday_ranking["current_user_entry"] is None
