import pytest
from prometheus_client.parser import text_string_to_metric_families
from pydantic import SecretStr

from belfry.entrypoints.production import create_runtime
from belfry.reminders.delivery.opening import open_due_occurrences


@pytest.fixture
def get_lags(client, settings):
    """Return the lag of each stage that has one."""
    settings.metrics_token = SecretStr("metrics-token")

    def _get_lags():
        response = client.get("/metrics", headers={"Authorization": "Bearer metrics-token"})
        families = {family.name: family for family in text_string_to_metric_families(response.text)}
        samples = families["belfry_delivery_lag_seconds"].samples
        return {sample.labels["stage"]: sample.value for sample in samples if sample.value}

    return _get_lags


@pytest.fixture
def overdue_reminder(account):
    fields = {"title": "Tablets", "due_at": "2027-01-08T08:59:00Z", "time_zone": "UTC", "channels": ["sms"]}
    account.create_record("/reminders", **fields)


@pytest.mark.parametrize("path", ["/health", "/ready"])
def test_probe_succeeds_without_a_session(client, path):
    assert client.get(path).status_code == 200


@pytest.mark.parametrize(
    ("setting_name", "url_template"),
    [("database_url", "postgresql:///belfry?host={}"), ("redis_url", "unix://{}/redis.sock")],
)
def test_readiness_names_the_unreachable_service(client, runtime, tmp_path, setting_name, url_template):
    settings = runtime.settings.model_copy(update={setting_name: url_template.format(tmp_path)})
    client.app.state.runtime = create_runtime(settings)

    response = client.get("/ready")

    assert (response.status_code, response.json()["detail"]) == (
        503,
        f"{setting_name.upper()} is unreachable",
    )


@pytest.mark.parametrize("metrics_token", [None, SecretStr("metrics-token")])
def test_metrics_need_the_token(client, settings, metrics_token):
    settings.metrics_token = metrics_token

    assert client.get("/metrics", headers={"Authorization": "Bearer None"}).status_code == 401


def test_lag_shows_a_reminder_that_no_worker_has_opened(get_lags, overdue_reminder):
    assert get_lags() == {"opening": 60}


def test_lag_shows_the_channel_that_has_a_backlog(runtime, get_lags, overdue_reminder):
    open_due_occurrences(runtime)

    assert get_lags() == {"sms": 60}


def test_lag_is_zero_after_the_send(delivery_driver, get_lags, overdue_reminder):
    delivery_driver.run_at("09:00")

    assert get_lags() == {}
