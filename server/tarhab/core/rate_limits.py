from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from tarhab.config import get_settings

# The fallback keeps limiting, per process, while Redis is down.
limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True)

limit_codes_per_address = limiter.shared_limit(
    lambda: f"{get_settings().sign_in_codes_per_hour} per hour", scope="email_codes"
)
