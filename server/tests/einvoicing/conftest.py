import os
from pathlib import Path

import pytest
from lxml import etree

from dev.stubs.zatca.state import sellers
from tests.einvoicing.factories import SELLER_VAT_NUMBER, onboard_workspace


@pytest.fixture(autouse=True)
def zatca():
    """The stub's record of the test workspace's seller."""
    sellers.clear()
    yield sellers[SELLER_VAT_NUMBER]
    sellers.clear()


@pytest.fixture
def seller(owner):
    """The owner of an onboarded workspace."""
    onboard_workspace(owner)
    return owner


@pytest.fixture(scope="session")
def reference_directory():
    directory = os.environ.get("ZATCA_REFERENCE_DIRECTORY")
    if not directory:
        pytest.skip("ZATCA_REFERENCE_DIRECTORY does not point at ZATCA's samples and schemas")
    return Path(directory)


@pytest.fixture(scope="session")
def ubl_schema(reference_directory):
    return etree.XMLSchema(file=str(reference_directory / "xsd/maindoc/UBL-Invoice-2.1.xsd"))
