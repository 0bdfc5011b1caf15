from datetime import timedelta

from belfry.exports.models import Export
from belfry.retention.files import delete_rows_with_files
from belfry.runtime import Runtime
from belfry.scheduling.job import create_periodic_job


def delete_expired_exports(runtime: Runtime) -> None:
    delete_rows_with_files(runtime, Export, Export.expires_at < runtime.clock.now())


JOBS = [create_periodic_job(delete_expired_exports, timedelta(minutes=15))]
