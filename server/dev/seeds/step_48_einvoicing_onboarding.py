"""Onboards the agency against the ZATCA stub, before its first invoice."""

import time_machine

from dev.seeds.agency import Agency, build_local_time
from dev.stubs.zatca.zatca_stub import OTP
from tarhab.einvoicing.onboarding import advance_onboarding
from tarhab.einvoicing.operations import find_onboarding, start_onboarding

_ONBOARDING_DAY = -200


def seed_records(_agency: Agency) -> None:
    """Without the stub, onboarding fails and the agency stays in phase 1."""
    with time_machine.travel(build_local_time(_ONBOARDING_DAY, 10).timestamp()):
        start_onboarding(OTP)
        while (onboarding := find_onboarding()) and onboarding.failure is None:
            advance_onboarding(onboarding)
