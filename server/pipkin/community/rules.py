import unicodedata
from datetime import timedelta

from pipkin.accounts.rules import INVISIBLE_CHARACTER
from pipkin.core.rate_limits import RateLimit

MAX_POST_LENGTH = 280
# NFC composes at most four code points into one.
MAX_DECOMPOSED_LENGTH = 4 * MAX_POST_LENGTH
POST_RATE_LIMIT = RateLimit(max_count=5, window=timedelta(minutes=1))

# The characters of JavaScript's `trim()`, so that the app counts the same length.
TRIMMED_CHARACTERS = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)


def parse_post_body(text: str) -> str:
    """Return `text` trimmed and in NFC, after validating its length in code points."""
    body = text.strip(TRIMMED_CHARACTERS)
    # Normalization takes quadratic time on combining marks, and cannot make a longer text valid.
    if len(body) <= MAX_DECOMPOSED_LENGTH:
        body = unicodedata.normalize("NFC", body)
    if len(body) > MAX_POST_LENGTH:
        raise ValueError(f"must have at most {MAX_POST_LENGTH} characters, not {len(body)}")
    if not INVISIBLE_CHARACTER.sub("", body).strip():
        raise ValueError("must not be blank")
    return body
