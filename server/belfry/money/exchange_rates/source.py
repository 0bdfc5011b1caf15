from dataclasses import dataclass
from urllib.request import urlopen
from xml.etree import ElementTree

from belfry.core.protocols.rate_source import DailyRatesRecord

TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class EcbRateSource:
    """Reads a file in the XML format of the European Central Bank's euro reference rates."""

    url: str

    def fetch_rates(self) -> list[DailyRatesRecord]:
        with urlopen(self.url, timeout=TIMEOUT_SECONDS) as response:
            document = ElementTree.parse(response)
        return [
            DailyRatesRecord(
                date=day.attrib["time"],
                rates={"EUR": "1"} | {rate.attrib["currency"]: rate.attrib["rate"] for rate in day},
            )
            for day in document.iterfind(".//{*}Cube[@time]")
        ]
