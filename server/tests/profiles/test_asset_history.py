from itertools import pairwise

from tests.profiles.records import insert_settled_predictions
from tests.support.trading import complete_trade


async def list_points(user):
    return (await user.get_json(f"/profiles/{user.id}/asset-history"))["items"]


async def test_a_new_account_has_only_the_starting_cash(user):
    assert await list_points(user) == [{"at": "2027-01-06T00:41:18Z", "amount_jpy": 1_000_000}]


async def test_each_trade_and_reset_adds_a_point(user, market):
    await complete_trade(user, market, price_change="-99.500")
    await user.post("/account/reset")
    await complete_trade(user, market, price_change="0.350")

    assert await list_points(user) == [
        {"at": "2027-01-06T00:41:18Z", "amount_jpy": 1_000_000},
        {"at": "2027-01-06T00:42:00Z", "amount_jpy": 5_000},
        {"at": "2027-01-06T00:42:00Z", "amount_jpy": 1_000_000},
        {"at": "2027-01-06T00:43:00Z", "amount_jpy": 1_003_500},
    ]


async def test_a_long_record_is_sampled_evenly_up_to_the_current_cash(user, session_factory):
    await insert_settled_predictions(session_factory, user, pnl_amounts=1_000 * [100])

    amounts = [point["amount_jpy"] for point in await list_points(user)]

    assert len(amounts) == 60
    assert (amounts[0], amounts[-1]) == (1_000_000, 1_100_000)
    assert {later - earlier for earlier, later in pairwise(amounts)} == {1_600, 1_700}
