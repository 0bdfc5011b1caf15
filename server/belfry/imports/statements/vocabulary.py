# ruff: noqa: RUF001
"""Words of bank statements in many languages. They match text that `normalize_text` has returned."""

import re

from belfry.imports.reading.text import normalize_text


def _compile_terms(terms: str) -> re.Pattern[str]:
    """A term matches inside a compound word too, unless `<` and `>` mark its word boundaries."""
    return re.compile(re.sub("[<>]", r"\\b", normalize_text(terms)).replace(", ", "|"))


def _compile_phrases(terms: str) -> re.Pattern[str]:
    """Tries `terms` only at the start of a word, which is fast enough for every row of a file."""
    return re.compile(rf"(?<!\w)(?:{_compile_terms(terms).pattern})")


def _split_terms(terms: str) -> frozenset[str]:
    return frozenset(normalize_text(terms).split(", "))


DATE_HEADER = _compile_terms("""
    date, datum, <data>, fecha, dato>, tag>, dag>, päivä, дата, tarih, tanggal, ngày, ημερομηνία, 日,
    时间, 일자, 일시, תאריך, تاريخ""")
SECONDARY_DATE_HEADER = _compile_terms("""
    valu, valeur, valor, wert, rente, post, clearing, process, settle, statement, <due>, waluty""")
BALANCE_HEADER = _compile_terms("""
    balance, <bal>, saldo, <solde?>, kontostand, zůstatek, zostatok, egyenleg, beholdning, bakiye,
    остаток, залишок, υπόλοιπο, số dư, 残高, 余额, 餘額, 잔액, יתרה, رصيد""")
AMOUNT_HEADER = _compile_terms("""
    amount, <amt>, <value>, gross, <sum>, betrag, umsatz, montant, import[eo]>, monto, <valor, bedrag,
    belopp, beløb, beløp, määrä, summa, <suma>, kwota, částka, objem, összeg, tutar, сумма, сума, ποσό,
    jumlah, số tiền, 金額, 金额, 금액, סכום, مبلغ""")
BILLED_HEADER = _compile_terms("""
    bill, charged, account, settle, rachunku, счёта, платежа, картки, 支払, 請求, חיוב""")
DEBIT_HEADER = _compile_terms("""
    deb[ie]t, <dr>, out>, outflow, withdraw, spent, <charges?>, soll>, belastung, lastschrift, ausga,
    cargo, <debe>, retiro, uscit, saída, <af>, <ut>, uttag, hævet, obciąż, výdaj, terhelés, borç, расход,
    списан, дебет, χρέωση, 出金, 引出, 引き出, 支払, 支出, 출금, חובה, مدين""")
CREDIT_HEADER = _compile_terms("""
    [ck]redit, <cr>, paid in>, money in>, ^in$, inflow, deposit, received, lodg, haben, gutschrift,
    eingang, einnahme, abono, haber, ingreso, entra[td], <bij>, <inn>, insättning, indsat, uznani,
    příjem, jóváírás, alacak, приход, зачислен, кредит, πίστωση, 入金, 預入, 預り, 預かり, 預け入, 收入,
    입금, זכות, دائن""")
FEE_HEADER = _compile_terms("<fees?>(?![)]), gebühr, <frais>, comm?iss?ion, комис, avgift, opłata, 手数料")
"""Does not match "Amount (after fees)"."""
TOTAL_HEADER = _compile_terms("total, gesamt, <sum, сум")
FOREIGN_HEADER = _compile_terms("""
    origin, foreign, local, target, currency amount, ursprüng, fremd, oorspr, <utl, valutabel, étrang""")
"""Of an amount in the shop's currency, or of that currency."""
SECONDARY_AMOUNT_HEADER = _compile_terms("""
    <rate>, kurs, koers, taux, cambio, <tax>, <vat>, points, cashback, кэшб, бонус, округлен, limit""")
IDENTIFIER_HEADER = _compile_terms("""
    id>, num[bm]?er, <no>, nr>, #, <ref, code, check, cheque, chq, account, konto, iban, card, symbol,
    <mcc>, docu""")
PAYEE_HEADER = _compile_terms("""
    payee, merchant, counter ?party, ^name$, partner ?name, empfänger, begue?nstigt, zahlungsbeteiligt,
    <naam>, bénéficia, mottagare, saaja, odbiorc, kontrahent, název protiúčtu, estabelecimento, comercio,
    店名, 利用先, 交易对方, 가맹점, 받는분, gavėjas""")
DESCRIPTION_HEADER = _compile_terms("""
    descri, narrati, particulars, details, title, remarks, verwendungszweck, beschreibung, libellé,
    label, concepto, causale, histórico, lançamento, omschrijving, mededeling, ^te[xk]s?t$, beskriv,
    forklaring, rubrik, <opis, tytuł, popis, közlemény, açıklama, описание, назначение, keterangan, 摘要,
    内容, 적요, 내용, paaiškinim, תיאור""")
MEMO_HEADER = _compile_terms("memo, reference, <ref[0-9]>, text, note, viesti, communication, poznámka")
OWN_DETAILS_HEADER = _compile_terms("""
    type, typ>, categor, kategor, status, member, holder, account, konto, iban, <bic>, add?res, city,
    country, <area>, id>""")
TYPE_HEADER = _compile_terms("type, typ>, <tipo>, art>, direction")
CARD_HEADER = _compile_terms("<card>, cardholder, kreditkarte, merchant, post date, clearing date")

DEBIT_WORDS = _split_terms("""
    d, dr, db, dbit, debit, debet, débito, s, soll, af, o, out, expense, withdrawal, purchase, sale, fee,
    cargo, belastung, ausgabe, saída, addebito, borç, расход, 支出, 出金, 출금,
    outgoing, sent, gasto, despesa, dépense, uscita""")
CREDIT_WORDS = _split_terms("""
    c, cr, crdt, credit, k, kredit, crédito, h, haben, bij, i, in, income, deposit, refund, return,
    abono, gutschrift, einnahme, entrada, accredito, alacak, приход, 收入, 入金, 입금,
    incoming, received, ingreso, receita, recette, entrata""")
PENDING_WORDS = _split_terms("""
    general authorisation, general authorization, memo, on hold, rejected, abgelehnt, storniert, annulé,
    refusé, rechazado, cancelado, annullato, geannuleerd, payment failed, payment canceled, card declined,
    pending, processing, authorised, authorized, authorization, reserved, uncleared, declined, denied,
    failed, reverted, cancelled, canceled, offen, vorgemerkt, umsatz vorgemerkt, ausstehend, en attente,
    pendiente, pendente, in attesa, non contabilizzato, in behandeling, reserverat, reservert,
    reserveret, venter, varaus, blokada, reversed, void, voided, expired, unsuccessful, 交易关闭""")
DECLINED_STATUS = _compile_terms("""
    (declined|rejected|failed) ?[-:(], declined (purchase|transaction|payment)$,
    (purchase|transaction|payment) declined$""")
PENDING_TEXT = _compile_terms("^pending ?[-:*], ^(pos authori[sz]ation|authori[sz]ation only)>")
OWN_TRANSFER_TYPES = _split_terms("""
    pot transfer, internal transfer, acct_xfer, exchange, general currency conversion, general withdrawal,
    standard transfer, credit card payment, credit card payments, umbuchung, giroconto, virement interne,
    przelew własny""")
OWN_TRANSFER_TEXT = _compile_phrases("""
    to (my |[a-z]{3} )?(savings?|saver|isa account|own account|credit card)>, transfer to (sav|chk|checking)>,
    between (my |own |your )?accounts, ^(internal|own account) transfer, ^exchanged to [a-z]{3}$,
    ^to (pocket [a-z]{3}|investment account)>, ^to .+ (savings|vault|cash funds)$, ^pocket withdrawal$,
    credit crd$, credit (card|crd) (bill|autopay|repayment|e?pay(ment)?>(?! (to|at)>)), crcardpmt,
    ^payment to .* card ending, applecard gsbank,
    ^(american express|amex|barclaycard|mbna)>(?!.*(travel|fee)),
    ^(discover|citi|citi card|capital one) (e-payment|autopay|(online |mobile )?(payment|pmt)),
    kreditkartenabrechnung, ^umbuchung>, <(auf|an) (tagesgeld|sparkonto), virement interne, <vers livret,
    entre (mis |sus )?cuentas, cuenta propia, <(pago|liquidación) (de )?tarjeta de crédito, giroconto,
    pagamento (de |da )?fatura (do )?cartão, naar (oranje )?spaarrekening, eigen rekening, <ege[nt] konto,
    przelew własny, между своими""")
"""Card repayments, and transfers between a person's own accounts."""

SUMMARY_TEXT = _compile_phrases("""
    ^(opening|closing|beginning|ending|starting|previous|available|statement) balance, ^balance$,
    ^(new|current|final|start|end) balance:?$, balance (b/f|c/f|as of|as at|forward|from (previous|last)),
    (brought|carried) forward, ^(sub|grand )?totals?:?$, ^summe:?$, ^gesamt:?$,
    ^total (debits|credits|purchases|spent|amount|due|for|of)>, ^saldovortrag, ^(alter|neuer) saldo,
    ^(begin|eind)saldo, ^(in|ut)gående saldo, ^saldo (precedente|początkowe|końcowe), ^solde précédent,
    ^(totaal|totale|totalt|summa|yhteensä|razem|celkem|toplam|합계|合计):?$,
    ^итого, ^(входящий|исходящий) остаток, ^(前月)?繰越, ^合計$, ^(turnover|käive|apyvarta)$,
    ^(anfangs|end|schluss)saldo, ^(alter |neuer )?kontostand, ^s ?a ?l ?d ?o$, ^(ancien|nouveau) solde,
    ^solde (au|initial|final), ^saldo (anterior|inicial|iniziale|final|do dia|contabile)""")
SUMMARY_SHOP_NAMES = _split_terms("total, balance, new balance")
"""Names of shops that `SUMMARY_TEXT` matches."""
INCOME_TEXT = _compile_terms("""
    salary, payroll, <wages>, paycheck, employer, refund, <return>, cashback, payment received,
    thank you, <deposit>, interest (paid|earned), dividend, (transfer|received|zelle) from,
    payout, gehalt, <lohn>, gutschrift,
    erstattung, ausgleich, salaire, remboursement, reçu>, nómina, salari[os]>, stipendio, recebid[oa],
    recibid[oa], su pago, estorno, <lön>, <lønn?>, palkka, wynagrodzenie, <mzda>, <maaş>, зарплата,
    пополнение, 給与, 工资, 급여""")
CARD_CREDIT_TEXT = _compile_terms("""
    auto-?pay, directpay, (automatic|online|internet|mobile|direct debit) payment(?! to), ^payment$,
    payment (from|by direct debit), <credits?>(?! card)""")
"""A debit of a bank account can have the same words."""
DEBIT_TYPE_WORDS = DEBIT_WORDS | _split_terms("""
    payment, contactless, online, chip, order, deb, dd, so, fpo, lastschrift, dauerauftrag, recibo""")
CREDIT_TYPE = _compile_terms("""
    reversal, chargeback, <(re)?load>, <top[- ]?up>, (transfer|money|paid|payment) in>, incoming, received,
    <fpi>, <bgc>, eingang, devolución""")
"""Applies only to a type column, because the description of a purchase can have the same words."""
SPENDING_TEXT = _compile_terms("""
    purchase, <sale>, <pos>, <atm>, withdrawal, grocer, supermar, restaurant, coffee, <cafe>, pharmacy,
    netflix, spotify, kartenzahlung, <achat>, <compra>, betaalautomaat, kortköp, varekjøp""")
