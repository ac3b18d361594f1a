import pytest

from pipkin.core.language import parse_accept_language


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("ja", "ja"),
        ("JA-jp", "ja"),
        ("ja,en", "ja"),
        ("en-US,en;q=0.9,ja;q=0.8", "en"),
        ("fr, en;q=0.2, ja;q=0.5", "ja"),
        ("ja;q=0", "en"),
        ("jam", "en"),
        ("", "en"),
    ],
)
def test_supported_language_with_the_highest_weight_is_chosen(header, expected):
    assert parse_accept_language(header) == expected
