from typing import get_args

from pipkin.accounts import rules as account_rules
from pipkin.community import rules as community_rules
from pipkin.core.schemas import Schema
from pipkin.market import rules as market_rules
from pipkin.news import rules as news_rules
from pipkin.progression import rules as progression_rules
from pipkin.progression.titles import Title
from pipkin.trading import rules as trading_rules


class GameRules(Schema):
    """The constants that the app needs to validate input and to compute between responses."""

    starting_cash_jpy: int = account_rules.STARTING_CASH_JPY
    max_goal_jpy: int = account_rules.MAX_GOAL_JPY
    min_nickname_length: int = account_rules.MIN_NICKNAME_LENGTH
    max_nickname_length: int = account_rules.MAX_NICKNAME_LENGTH
    max_post_length: int = community_rules.MAX_POST_LENGTH
    max_stamina: int = account_rules.MAX_STAMINA
    stamina_interval_seconds: int = account_rules.STAMINA_INTERVAL.seconds
    max_price_age_seconds: int = market_rules.MAX_PRICE_AGE.seconds
    event_effect_seconds: int = news_rules.EVENT_EFFECT_DURATION.seconds
    event_notification_importance: int = news_rules.MAX_IMPORTANCE
    event_notification_lead_seconds: int = news_rules.NOTIFICATION_LEAD_TIME.seconds
    xp_per_trade: int = progression_rules.XP_PER_TRADE
    xp_win_bonus: int = progression_rules.XP_WIN_BONUS
    xp_per_level: int = progression_rules.XP_PER_LEVEL
    lot_options: tuple[trading_rules.LotCount, ...] = get_args(trading_rules.LotCount)
    units_per_lot: int = trading_rules.UNITS_PER_LOT
    leverage: int = trading_rules.LEVERAGE
    prediction_duration_seconds: int = trading_rules.PREDICTION_DURATION.seconds


class ConfigResponse(Schema):
    rules: GameRules
    titles: list[Title]
    partner_broker_url: str
    contact_email: str
