import pytest

pytest.register_assert_rewrite("tests.account_client", "tests.delivery_driver")
