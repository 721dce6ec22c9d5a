from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

# The fallback keeps limiting, per process, while Redis is down.
limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True)
