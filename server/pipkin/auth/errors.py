from pipkin.core.errors import ApiError


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"

    def __init__(self) -> None:
        super().__init__("The bearer token is missing, unknown or expired.")


class AccountSuspendedError(ApiError):
    status_code = 403
    code = "account_suspended"

    def __init__(self) -> None:
        super().__init__("The account is suspended.")


class ProfileRequiredError(ApiError):
    status_code = 404
    code = "profile_required"

    def __init__(self) -> None:
        super().__init__("The user has no profile. Create one with POST /account.")


class IncorrectCodeError(ApiError):
    status_code = 400
    code = "incorrect_code"

    def __init__(self, remaining_attempt_count: int) -> None:
        super().__init__(
            f"The code is incorrect. Remaining attempts: {remaining_attempt_count}.",
            remaining_attempt_count=remaining_attempt_count,
        )


class ExpiredCodeError(ApiError):
    status_code = 400
    code = "expired_code"

    def __init__(self) -> None:
        super().__init__("The e-mail address has no valid code. Request a new one.")


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"

    def __init__(self) -> None:
        super().__init__("The SMTP server did not accept the message.")
