"""Writes the demo users and their simulated accounts in bulk."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.simulation import SimulatedAccount, SimulatedPrediction, SimulatedResult
from dev.demo.users import DemoUser
from pipkin.accounts.models import Profile
from pipkin.accounts.rules import MAX_STAMINA, get_nickname_key
from pipkin.auth.models import User
from pipkin.core.bulk import build_bulk_insert, update_rows
from pipkin.progression.models import UserTitle
from pipkin.progression.service import grant_titles
from pipkin.trading.models import Prediction, TradeRecord
from pipkin.trading.rules import get_settlement_time


async def store_accounts(
    session: AsyncSession,
    *,
    users_by_email: Mapping[str, DemoUser],
    accounts_by_id: Mapping[UUID, SimulatedAccount],
) -> None:
    user_rows = []
    profile_rows = []
    for email, user in users_by_email.items():
        account = accounts_by_id[user.id]
        user_rows.append(
            {"id": user.id, "email": email, "has_profile": True, "created_at": account.created_at}
        )
        profile_rows.append(_build_profile_row(user, account))
    accounts = accounts_by_id.values()
    record_rows = [vars(account.record) for account in accounts]
    open_prediction_rows = [
        _build_entry_row(account.open_prediction) for account in accounts if account.open_prediction
    ]
    await session.execute(build_bulk_insert(User, user_rows))
    await session.execute(build_bulk_insert(Profile, profile_rows))
    await session.execute(build_bulk_insert(TradeRecord, record_rows))
    await session.execute(build_bulk_insert(Prediction, open_prediction_rows))
    await _store_results(session, [result for account in accounts for result in account.results])


async def _store_results(session: AsyncSession, results: Sequence[SimulatedResult]) -> None:
    granted_title_codes = await grant_titles(
        session,
        user_metrics=[(result.prediction.user_id, result.title_metrics) for result in results],
        now=max(result.outcome.exit_at for result in results),
    )
    prediction_rows = []
    title_rows = []
    for result, title_codes in zip(results, granted_title_codes, strict=True):
        prediction, outcome = result.prediction, result.outcome
        outcome.title_codes = title_codes
        prediction_rows.append(_build_entry_row(prediction) | vars(outcome) | {"result_seen": True})
        title_rows += [
            {"user_id": prediction.user_id, "title_code": code, "earned_at": outcome.exit_at}
            for code in title_codes
        ]
    await session.execute(build_bulk_insert(Prediction, prediction_rows))
    # `grant_titles` gave the whole batch one `earned_at`.
    await update_rows(session, UserTitle, title_rows)


def _build_profile_row(user: DemoUser, account: SimulatedAccount) -> dict[str, object]:
    prediction = account.open_prediction
    return vars(account.profile) | {
        "nickname": user.nickname,
        "nickname_key": get_nickname_key(user.nickname),
        "stamina": MAX_STAMINA - 1 if prediction else MAX_STAMINA,
        "stamina_updated_at": prediction.entry_at if prediction else account.created_at,
        "created_at": account.created_at,
    }


def _build_entry_row(prediction: SimulatedPrediction) -> dict[str, object]:
    return vars(prediction) | {"settles_at": get_settlement_time(prediction.entry_at)}
