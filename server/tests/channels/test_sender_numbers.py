import pytest

from belfry.channels.sender_numbers import list_number_readings


@pytest.mark.parametrize(
    ("text", "region", "expected_number"),
    [
        ("4915123456789", "DE", "+4915123456789"),
        ("015123456789", "DE", "+4915123456789"),
        ("4915123456789", "GB", "+4915123456789"),
        ("6465550123", "US", "+16465550123"),
        ("16465550123", None, "+16465550123"),
    ],
)
def test_most_likely_reading_is_first(text, region, expected_number):
    assert list_number_readings(text, region)[0] == expected_number


def test_reply_to_a_short_code_can_come_from_any_country():
    assert {"+16465550123", "+6465550123"} <= set(list_number_readings("6465550123", region=None))


def test_number_with_a_plus_has_one_reading():
    assert list_number_readings("+6465550123", region=None) == ["+6465550123"]


@pytest.mark.parametrize("region", ["GB", None])
@pytest.mark.parametrize("text", ["MyBank", "60001", ""])
def test_name_or_short_code_has_no_reading(text, region):
    assert list_number_readings(text, region) == []
