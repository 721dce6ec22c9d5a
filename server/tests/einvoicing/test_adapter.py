import pytest

from tarhab.adapters.zatca import ZatcaResponse


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ({"errors": [{"code": "Invalid-OTP", "message": "Wrong"}]}, ["Wrong (Invalid-OTP)"]),
        ({"code": "Invalid-CSR", "message": "Wrong"}, ["Wrong (Invalid-CSR)"]),
        ({"errorCode": "400", "errorCategory": "CSR", "errorMessage": "Wrong"}, ["Wrong (400)"]),
        ({"validationResults": {"errorMessages": [{"code": None, "message": "Wrong"}]}}, ["Wrong"]),
        ({"errors": ["Wrong"]}, ["Wrong"]),
        ({"validationResults": None}, []),
        ({}, []),
    ],
)
def test_each_error_body_shape_is_read(body, expected):
    assert ZatcaResponse(400, "", body).errors == expected
