import socket
import subprocess
from contextlib import contextmanager, suppress
from pathlib import Path

from jinja2 import Template

from tests.gateways.dtmf_capture import build_dtmf_capture
from tests.gateways.processes import TIMEOUT_SECONDS, run_process, wait_until

SIP_PORT = 5060
SIP_PASSWORD = "p;a=s,s#word"
RTP_HEADER_LENGTH = 12
PCMU_SILENCE = 0xFF
SCENARIO_TEMPLATE = Template((Path(__file__).parent / "sip_trunk.xml.jinja").read_text())


class SipTrunk:
    def __init__(self, directory, audio_socket):
        self._scenario_path = directory / "scenario.xml"
        self._capture_path = directory / "keys.pcap"
        self._audio_socket = audio_socket

    @contextmanager
    def expect_calls(self, final_status="200 OK", keys="", call_count=1, transport="udp"):
        """Run SIPp until it completes `call_count` calls. With no `final_status`, they only ring."""
        audio_port = self._audio_socket.getsockname()[1]
        self._capture_path.write_bytes(build_dtmf_capture(keys))
        self._scenario_path.write_text(
            SCENARIO_TEMPLATE.render(
                final_status=final_status,
                capture_path=self._capture_path if keys else None,
                password=SIP_PASSWORD,
                audio_port=audio_port,
            )
        )
        options = f"-nostdin -i 127.0.0.1 -mi 127.0.0.1 -p {SIP_PORT} -t {transport[0]}1 -m {call_count}"
        with run_process("sipp", "-sf", self._scenario_path, *options.split()) as process:
            wait_until(lambda: subprocess.check_output(["ss", "-Hlntu", f"sport = {SIP_PORT}"]))
            yield
            assert process.wait(TIMEOUT_SECONDS) == 0

    def read_sample_values(self):
        """Return the distinct values of the PCMU samples that the calls have sent."""
        values = set()
        with suppress(BlockingIOError):
            while True:
                values.update(self._audio_socket.recv(2048, socket.MSG_DONTWAIT)[RTP_HEADER_LENGTH:])
        return values
