"""A test client that calls the API as one user."""

from contextlib import contextmanager
from uuid import UUID, uuid4

from tarhab.accounts.operations import get_or_create_user
from tarhab.accounts.sessions import start_session
from tarhab.core.database import db
from tarhab.core.tenancy import activate_workspace
from tarhab.workspaces import operations as workspace_operations
from tarhab.workspaces.models import Role, Workspace

SAUDI_LEGAL_DETAILS = {
    "legalName": "شركة ليالي نجد",
    "vatNumber": "300000000000003",
    "crNumber": "1010000001",
    "street": "طريق العليا",
    "buildingNumber": "2410",
    "district": "العليا",
    "city": "الرياض",
    "postalCode": "12211",
}


class Api:
    """`get`, `post`, `put`, `patch` and `delete` require success and return the JSON body.

    `send` returns the response whatever its status.
    """

    def __init__(self, app, token=None):
        self.app = app
        self.token = token

    def send(self, method, path, body=None, *, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        if body is not None:
            options["json"] = body
        return self.app.test_client().open(
            path, method=method, headers={**authorization, **(headers or {})}, **options
        )

    def get(self, path, **query):
        return _read_body(self.send("GET", path, query_string=query or None))

    def post(self, path, body=None, **options):
        return _read_body(self.send("POST", path, body, **options))

    def put(self, path, body):
        return _read_body(self.send("PUT", path, body))

    def patch(self, path, body):
        return _read_body(self.send("PATCH", path, body))

    def delete(self, path, body=None):
        return _read_body(self.send("DELETE", path, body))

    @property
    def member_id(self):
        return self.get("/me")["member"]["id"]

    @contextmanager
    def open_session(self):
        """Use `db.session` in this user's workspace, then commit. Send no request inside it."""
        workspace_id = UUID(self.get("/workspace")["id"])
        with self.app.app_context():
            activate_workspace(db.session.get_one(Workspace, workspace_id))
            yield db.session
            db.session.commit()


def _read_body(response):
    assert response.status_code < 300, f"{response.status_code} {response.text}"
    return response.json if response.data else None


def create_user(app, email=None):
    with app.app_context():
        token = start_session(get_or_create_user(email or f"{uuid4().hex}@example.com"))
        db.session.commit()
    return Api(app, token)


def create_owner(app, legal_details=None, **workspace):
    """`legal_details` defaults to complete ones in Saudi Arabia, and to none elsewhere."""
    body = {"name": "Test Co", "country": "SA", "currency": "SAR", "locale": "en", **workspace}
    owner = Api(app, create_user(app).post("/workspaces", body)["token"])
    if legal_details is None:
        legal_details = SAUDI_LEGAL_DETAILS if body["country"] == "SA" else {}
    owner.patch("/workspace", legal_details)
    return owner


def add_member(owner, role):
    with owner.open_session():
        user = get_or_create_user(f"{role}-{uuid4().hex[:8]}@example.com")
        workspace_operations.add_member(user, Role(role))
        return Api(owner.app, start_session(user))
