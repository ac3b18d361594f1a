"""Runs seeded random sequences of actions, and checks the account after each action."""

from datetime import timedelta
from decimal import Decimal

from hypothesis import HealthCheck, event, given, settings
from hypothesis import strategies as st

from tests.support.database import reset_database
from tests.support.stand_ins import START_PRICES, START_TIME

PAIR_CODES = st.sampled_from(["USD/JPY", "EUR/USD"])
ORDER = st.tuples(
    st.just("open"), PAIR_CODES, st.sampled_from(["up", "down"]), st.sampled_from([1, 2, 5, 10])
)
ACTION = st.one_of(
    ORDER,
    st.tuples(st.just("close"), st.integers(0, 9)),
    st.tuples(st.just("tick"), PAIR_CODES, st.sampled_from(["0.9", "0.99993", "1.00017", "1.1"])),
    st.tuples(st.just("pause"), st.booleans()),
    st.tuples(st.just("advance"), st.sampled_from([3, 15, 60, 61])),
    st.tuples(st.just("jump"), st.sampled_from([2, 23, 25])),
    st.tuples(st.just("reset")),
)
# Each round begins with an order, because most other actions have no effect without one.
ROUNDS = st.lists(st.tuples(ORDER, ACTION, ACTION, ACTION), min_size=4, max_size=8)


class Simulation:
    def __init__(self, *, user, market, price_feed, initial_cash_jpy):
        self.user = user
        self.market = market
        self.price_feed = price_feed
        self.predictions = []
        self.results = []
        self.cash_at_reset_jpy = initial_cash_jpy
        self.result_count_at_reset = 0

    async def apply_action(self, action):
        match action:
            case "open", pair_code, direction, lots:
                order = {"pair_code": pair_code, "direction": direction, "lots": lots}
                response = await self.user.send_order(**order)
                if self._check_response("open", response):
                    self.predictions.append(response.json())
            case "close", index if self.predictions:
                prediction = self.predictions[-1 - index % len(self.predictions)]
                self._check_response("close", await self.user.send_close(prediction))
            case "tick", pair_code, factor:
                await self.market.set_prices({pair_code: START_PRICES[pair_code] * Decimal(factor)})
            case "pause", paused:
                self.price_feed.paused = paused
            case "advance", minutes:
                await self.market.advance_clock(minutes=minutes)
            case "jump", hours:
                self.market.clock.time += timedelta(hours=hours)
                await self.market.advance_clock(minutes=0)
            case ("reset",):
                if self._check_response("reset", await self.user.post("/account/reset")):
                    self.cash_at_reset_jpy = 1_000_000
                    self.result_count_at_reset = len(self.results)

    @staticmethod
    def _check_response(action_name, response):
        """Return whether the request was accepted. Only a game rule may refuse it."""
        assert response.status_code in (200, 409), response.text
        event(f"{action_name}: {response.json().get('code', 'accepted')}")
        return response.is_success

    async def check_invariants(self):
        account = await self.user.get_account()
        results = (await self.user.get_json("/unseen-results"))["items"]

        assert results[: len(self.results)] == self.results, "An ended prediction changed."
        assert sorted(item["id"] for item in results + account["open_predictions"]) == sorted(
            prediction["id"] for prediction in self.predictions
        )
        pnl_jpy = sum(result["pnl_jpy"] or 0 for result in results[self.result_count_at_reset :])
        assert account["cash_jpy"] == self.cash_at_reset_jpy + pnl_jpy
        assert 0 <= account["stamina"] <= 10

        for result in results[len(self.results) :]:
            event(f"result: {result['status']}, closed_early={result['closed_early']}")
        self.results = results


@settings(
    max_examples=12,
    derandomize=True,
    deadline=None,
    # The test restores the fixtures' state itself before each example.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(
    cash_jpy=st.sampled_from([1_000_000, 70_000, 5_000]), stamina=st.integers(0, 10), rounds=ROUNDS
)
async def test_invariants_hold_after_every_action(
    app, clock, market, price_feed, create_user, cash_jpy, stamina, rounds
):
    clock.time = START_TIME
    price_feed.paused = False
    await reset_database(app)
    user = await create_user(level=5, cash_jpy=cash_jpy, stamina=stamina)
    simulation = Simulation(
        user=user, market=market, price_feed=price_feed, initial_cash_jpy=cash_jpy
    )

    for actions in rounds:
        for action in actions:
            await simulation.apply_action(action)
            await simulation.check_invariants()
