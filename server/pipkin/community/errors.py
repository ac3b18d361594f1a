from pipkin.core.errors import ApiError


class PostNotFoundError(ApiError):
    status_code = 404
    code = "post_not_found"

    def __init__(self) -> None:
        super().__init__("No post that is visible to the user has this id.")


class PostIdConflictError(ApiError):
    status_code = 409
    code = "id_conflict"

    def __init__(self) -> None:
        super().__init__("The id belongs to a different post.", field="id")


class NotPostAuthorError(ApiError):
    status_code = 403
    code = "not_post_author"

    def __init__(self) -> None:
        super().__init__("Only the author can delete a post.")


class PredictionNotSettledError(ApiError):
    status_code = 409
    code = "prediction_not_settled"

    def __init__(self) -> None:
        super().__init__("Only a settled prediction can be attached.", field="prediction_id")


class OwnProfileError(ApiError):
    status_code = 422
    code = "own_profile"

    def __init__(self) -> None:
        super().__init__("A user cannot follow or block their own profile.")


class ProfileBlockedError(ApiError):
    status_code = 403
    code = "profile_blocked"

    def __init__(self) -> None:
        super().__init__("One of the two users blocks the other.")
