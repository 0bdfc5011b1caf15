from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from belfry.core.job import create_periodic_job
from belfry.core.runtime import Runtime
from belfry.money.exchange_rates.models import DailyRates


def import_exchange_rates(runtime: Runtime) -> None:
    rows = [
        {"date": day.date, "rates": day.model_dump(mode="json")["rates"]}
        for day in runtime.rate_source.fetch_rates()
    ]
    if not rows:
        raise ValueError("rate_source returned no rates; check EXCHANGE_RATE_URL")
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(insert(DailyRates).on_conflict_do_nothing(), rows)


JOBS = [create_periodic_job(import_exchange_rates, timedelta(hours=4))]
