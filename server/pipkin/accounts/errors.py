from pipkin.core.errors import ApiError


class NicknameTakenError(ApiError):
    status_code = 409
    code = "nickname_taken"

    def __init__(self) -> None:
        super().__init__("Another profile has this nickname.", field="nickname")


class ProfileExistsError(ApiError):
    status_code = 409
    code = "profile_exists"

    def __init__(self) -> None:
        super().__init__("The user already has a profile with another nickname.")


class ProfileNotFoundError(ApiError):
    status_code = 404
    code = "profile_not_found"

    def __init__(self) -> None:
        super().__init__("No profile has this id.")


class NoStaminaError(ApiError):
    status_code = 409
    code = "no_stamina"

    def __init__(self) -> None:
        super().__init__("Stamina is 0. A prediction costs 1.")
