from decimal import Decimal
from uuid import UUID, uuid4

from pipkin.core.bulk import build_bulk_insert
from pipkin.trading.exits import PredictionExit
from pipkin.trading.models import Prediction
from pipkin.trading.settlement import settle_predictions
from tests.support.stand_ins import START_TIME

ENTRY_VALUES = {
    "pair_code": "USD/JPY",
    "direction": "up",
    "lots": 1,
    "entry_price": Decimal("150.000"),
    "entry_at": START_TIME,
    "settles_at": START_TIME,
    "margin_jpy": 60_000,
}


async def insert_settled_predictions(session_factory, user, *, pnl_amounts):
    """Give `user` a long record in one batch, without spending stamina."""
    exits = [
        PredictionExit(
            prediction_id=uuid4(),
            user_id=UUID(user.id),
            at=START_TIME,
            price=ENTRY_VALUES["entry_price"] + Decimal(pnl_jpy) / 10_000,
            jpy_conversion_rate=Decimal(1),
        )
        for pnl_jpy in pnl_amounts
    ]
    rows = [{"id": item.prediction_id, "user_id": user.id, **ENTRY_VALUES} for item in exits]
    async with session_factory.begin() as session:
        await session.execute(build_bulk_insert(Prediction, rows))
        await settle_predictions(session, exits=exits, now=START_TIME)
