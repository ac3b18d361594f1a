from uuid import UUID

from fastapi import APIRouter

from pipkin.auth.dependencies import CurrentUserId
from pipkin.core.dependencies import DatabaseSession, RequestTime
from pipkin.core.pagination import Page
from pipkin.market.schemas import PricePoint
from pipkin.trading import orders, sentiment, service
from pipkin.trading.schemas import (
    ClosePredictionRequest,
    OpenPredictionRequest,
    PredictionResponse,
    SentimentResponse,
)

router = APIRouter(tags=["trading"])


@router.post("/predictions")
async def open_prediction(
    body: OpenPredictionRequest, user_id: CurrentUserId, session: DatabaseSession, now: RequestTime
) -> PredictionResponse:
    prediction = await orders.open_prediction(session, user_id=user_id, order=body, now=now)
    return PredictionResponse.model_validate(prediction)


@router.get("/predictions/{prediction_id}")
async def get_prediction(
    prediction_id: UUID, user_id: CurrentUserId, session: DatabaseSession
) -> PredictionResponse:
    prediction = await service.get_prediction(session, user_id=user_id, prediction_id=prediction_id)
    return PredictionResponse.model_validate(prediction)


@router.get("/predictions/{prediction_id}/price-path")
async def get_price_path(
    prediction_id: UUID, user_id: CurrentUserId, session: DatabaseSession, now: RequestTime
) -> Page[PricePoint]:
    prediction = await service.get_prediction(session, user_id=user_id, prediction_id=prediction_id)
    return Page(items=await service.get_price_path(session, prediction=prediction, now=now))


@router.post("/predictions/{prediction_id}/close")
async def close_prediction(
    prediction_id: UUID,
    body: ClosePredictionRequest,
    user_id: CurrentUserId,
    session: DatabaseSession,
    now: RequestTime,
) -> PredictionResponse:
    prediction = await orders.close_prediction(
        session,
        user_id=user_id,
        prediction_id=prediction_id,
        expected_price=body.expected_price,
        now=now,
    )
    return PredictionResponse.model_validate(prediction)


@router.put("/predictions/{prediction_id}/seen", status_code=204)
async def mark_result_seen(
    prediction_id: UUID, user_id: CurrentUserId, session: DatabaseSession
) -> None:
    await service.mark_result_seen(session, user_id=user_id, prediction_id=prediction_id)


@router.get("/unseen-results")
async def list_unseen_results(
    user_id: CurrentUserId, session: DatabaseSession
) -> Page[PredictionResponse]:
    """The ended predictions that the user has not seen, oldest first."""
    predictions = await service.list_unseen_results(session, user_id=user_id)
    return Page(items=[PredictionResponse.model_validate(item) for item in predictions])


@router.get("/sentiments")
async def list_sentiments(_: CurrentUserId, session: DatabaseSession) -> Page[SentimentResponse]:
    sentiments = await sentiment.list_sentiments(session)
    return Page(items=[SentimentResponse.model_validate(item) for item in sentiments])
