from datetime import timedelta

from pipkin.core.rate_limits import RateLimit

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5
CODE_RESEND_INTERVAL = timedelta(seconds=30)
EMAIL_RATE_LIMITS = (RateLimit(1, CODE_RESEND_INTERVAL), RateLimit(5, timedelta(hours=1)))
IP_ADDRESS_RATE_LIMITS = (RateLimit(60, timedelta(minutes=10)),)

SESSION_IDLE_TIMEOUT = timedelta(days=90)
# `last_used_at` is updated at most this often, so that most requests write nothing.
SESSION_RENEWAL_INTERVAL = timedelta(hours=1)
