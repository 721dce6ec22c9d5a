from dev.seeds.agency import Agency
from tarhab.team.invitations import create_invitation
from tarhab.workspaces.models import Role


def seed_records(agency: Agency) -> None:
    create_invitation(agency.owner, {"email": "faisal@sadu.example", "role": Role.STAFF})
