from pipkin.core.errors import ApiError


class PairLockedError(ApiError):
    status_code = 403
    code = "pair_locked"

    def __init__(self, pair_code: str, unlock_level: int) -> None:
        super().__init__(f"{pair_code} requires level {unlock_level}.")


class InsufficientMarginError(ApiError):
    status_code = 409
    code = "insufficient_margin"

    def __init__(self, margin_jpy: int, available_cash_jpy: int) -> None:
        super().__init__(f"margin_jpy {margin_jpy} exceeds available cash {available_cash_jpy}.")


class PredictionIdConflictError(ApiError):
    status_code = 409
    code = "id_conflict"

    def __init__(self) -> None:
        super().__init__("The id belongs to a different prediction.", field="id")


class PredictionNotFoundError(ApiError):
    status_code = 404
    code = "prediction_not_found"

    def __init__(self) -> None:
        super().__init__("The user has no prediction with this id.")


class PredictionSettlingError(ApiError):
    status_code = 409
    code = "prediction_settling"

    def __init__(self) -> None:
        super().__init__("The prediction is due and settles on the next tick.")


class ResetNotNeededError(ApiError):
    status_code = 409
    code = "reset_not_needed"

    def __init__(self) -> None:
        super().__init__("The user can still afford a prediction.")


class ResetBlockedError(ApiError):
    status_code = 409
    code = "reset_blocked"

    def __init__(self) -> None:
        super().__init__("A reset requires all predictions to be closed.")


class ResetUsedTodayError(ApiError):
    status_code = 409
    code = "reset_used_today"

    def __init__(self) -> None:
        super().__init__("A reset is allowed once per JST day.")
