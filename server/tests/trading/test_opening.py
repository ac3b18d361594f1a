from datetime import timedelta
from decimal import Decimal

import pytest

from tests.support.api_user import read_error


async def test_order_opens_a_prediction_at_the_current_price(user):
    prediction = await user.open_prediction(direction="down", lots=2)

    assert prediction["status"] == "open"
    assert prediction["entry_price"] == "150.000"
    assert prediction["entry_at"] == "2027-01-06T00:41:18Z"
    assert prediction["settles_at"] == "2027-01-06T01:42:00Z"
    assert prediction["margin_jpy"] == 120_000


async def test_account_lists_the_open_prediction(user):
    prediction = await user.open_prediction()

    assert (await user.get_account())["open_predictions"] == [prediction]


async def test_margin_is_reserved_and_not_debited(user):
    await user.open_prediction(lots=10)

    account = await user.get_account()
    assert account["cash_jpy"] == 1_000_000
    assert account["total_assets_jpy"] == 1_000_000
    assert account["available_cash_jpy"] == 400_000


async def test_order_without_enough_margin_costs_no_stamina(user):
    await user.open_prediction(lots=10)

    response = await user.send_order(lots=10)

    assert read_error(response) == (409, "insufficient_margin")
    assert (await user.get_account())["stamina"] == 9


@pytest.mark.parametrize(("cash_jpy", "expected_status"), [(60_000, 200), (59_999, 409)])
async def test_available_cash_may_equal_the_margin(create_user, cash_jpy, expected_status):
    user = await create_user(cash_jpy=cash_jpy)

    assert (await user.send_order()).status_code == expected_status


async def test_margin_of_a_usd_pair_is_converted_to_yen(create_user):
    user = await create_user(level=5)

    assert (await user.open_prediction(pair_code="EUR/USD"))["margin_jpy"] == 66_000


async def test_unrealized_pnl_counts_in_total_assets_but_not_in_available_cash(user, market):
    await user.open_prediction(lots=2)
    await user.open_prediction(pair_code="EUR/JPY", direction="down")

    await market.set_prices({"USD/JPY": Decimal("150.200"), "EUR/JPY": Decimal("165.050")})

    account = await user.get_account()
    assert (account["total_assets_jpy"], account["available_cash_jpy"]) == (1_003_500, 814_000)


@pytest.mark.parametrize(
    ("pair_code", "unlock_level"), [("GBP/JPY", 3), ("AUD/JPY", 3), ("EUR/USD", 5), ("GBP/USD", 8)]
)
async def test_pair_unlocks_at_its_level(create_user, pair_code, unlock_level):
    locked_user = await create_user(level=unlock_level - 1)
    unlocked_user = await create_user(level=unlock_level)

    assert read_error(await locked_user.send_order(pair_code=pair_code)) == (403, "pair_locked")
    assert (await unlocked_user.send_order(pair_code=pair_code)).status_code == 200


async def test_unknown_pair_is_refused(user):
    response = await user.send_order(pair_code="CHF/JPY", expected_price="170.000")

    assert read_error(response) == (404, "pair_not_found")


async def test_changed_price_is_returned_and_spends_nothing(user, market):
    await market.set_prices({"USD/JPY": Decimal("150.010")})

    response = await user.send_order(expected_price="150.000")

    assert read_error(response) == (409, "price_changed")
    assert response.json()["price"] == "150.010"
    assert (await user.get_account())["stamina"] == 10


async def test_expected_price_is_compared_as_a_number(user):
    assert (await user.open_prediction(expected_price="150"))["entry_price"] == "150.000"


@pytest.mark.parametrize(
    ("tick_age_seconds", "expected"), [(120, (200, None)), (121, (409, "market_closed"))]
)
async def test_price_is_stale_after_two_minutes(user, clock, tick_age_seconds, expected):
    clock.time = clock.time.replace(second=0) + timedelta(seconds=tick_age_seconds)

    assert read_error(await user.send_order()) == expected


async def test_retry_after_a_newer_tick_returns_the_same_prediction(user, market):
    prediction = await user.open_prediction()
    await market.set_prices({"USD/JPY": Decimal("150.010")})

    retried_prediction = await user.open_prediction(id=prediction["id"], expected_price="150.000")

    assert retried_prediction == prediction
    assert (await user.get_account())["stamina"] == 9


async def test_retry_succeeds_after_the_last_stamina_point_is_spent(create_user):
    user = await create_user(stamina=1)
    prediction = await user.open_prediction()

    assert await user.open_prediction(id=prediction["id"]) == prediction


async def test_id_cannot_be_reused_for_a_different_order(user):
    prediction = await user.open_prediction(lots=1)

    assert read_error(await user.send_order(id=prediction["id"], lots=2)) == (409, "id_conflict")


async def test_id_of_another_user_reveals_nothing(user, create_user):
    other_user = await create_user()
    prediction = await other_user.open_prediction()

    response = await user.send_order(id=prediction["id"])

    assert response.status_code == 409
    assert response.json() == {
        "code": "id_conflict",
        "message": "The id belongs to a different prediction.",
        "field": "id",
    }


@pytest.mark.parametrize(
    ("method", "path_suffix"),
    [("GET", ""), ("GET", "/price-path"), ("POST", "/close"), ("PUT", "/seen")],
)
async def test_prediction_of_another_user_is_not_found(user, create_user, method, path_suffix):
    other_user = await create_user()
    prediction = await other_user.open_prediction()

    response = await user.request(
        method, f"/predictions/{prediction['id']}{path_suffix}", json={"expected_price": "150.000"}
    )

    assert read_error(response) == (404, "prediction_not_found")
    assert await other_user.get_prediction(prediction) == prediction
