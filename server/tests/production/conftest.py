import pytest

from tests.support.deployment import create_deployment


@pytest.fixture(scope="session")
def deployment(settings, tmp_path_factory):
    with create_deployment(settings, tmp_path_factory.mktemp("deployment")) as deployment:
        deployment.migrate_database()
        deployment.start_services()
        yield deployment


@pytest.fixture
def client(deployment):
    return deployment.create_client()


@pytest.fixture
def owner(deployment):
    return deployment.create_owner()
