from datetime import timedelta

from belfry.core.file_deletion import delete_rows_with_files
from belfry.core.job import create_periodic_job
from belfry.core.runtime import Runtime
from belfry.exports.models import Export


def delete_expired_exports(runtime: Runtime) -> None:
    delete_rows_with_files(runtime, Export, Export.expires_at < runtime.clock.now())


JOBS = [create_periodic_job(delete_expired_exports, timedelta(minutes=15))]
