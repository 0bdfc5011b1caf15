import pytest

from benchmarks.harness.deployment import create_deployment
from tests.faults.system import System


@pytest.fixture
def deployment():
    with create_deployment() as deployment:
        yield deployment
        deployment.print_logs()


@pytest.fixture
def system(deployment):
    system = System(deployment)
    yield system
    system.runtime.engine.dispose()
