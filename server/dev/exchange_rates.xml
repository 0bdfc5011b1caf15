<?xml version="1.0" encoding="UTF-8"?>
<!-- Illustrative figures in the format of the ECB's euro reference rates. -->
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01" xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
  <gesmes:subject>Reference rates</gesmes:subject>
  <Cube>
    <Cube time="2027-01-08">
      <Cube currency="USD" rate="1.1025"/>
      <Cube currency="JPY" rate="160.5"/>
    </Cube>
    <Cube time="2027-01-07">
      <Cube currency="USD" rate="1.1"/>
    </Cube>
  </Cube>
</gesmes:Envelope>
