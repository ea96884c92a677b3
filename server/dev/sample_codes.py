"""The seeded codes, one for each case that the app distinguishes."""

from typing import Literal, NamedTuple


class SampleCode(NamedTuple):
    code: str
    # The name of a reportlab barcode widget.
    symbology: Literal["QR", "Code128", "EAN13"]
    description: str


ACCOUNT = SampleCode("7K3M9Q2XH4TB", "QR", "Valid: 2 of 3 washes left, and subscriptions")
TICKET = SampleCode("5T8W2N6RJ9CD", "Code128", "Valid: a single-use ticket")
LAST_USE = SampleCode("0036000291452", "EAN13", "Valid: one use left")
NOT_YET_VALID = SampleCode("9F4P7D2MK6XA", "QR", "Valid, with nothing to redeem yet")
USED_TICKET = SampleCode("4771234567893", "EAN13", "Already used")
EXPIRED_TICKET = SampleCode("3H6V8B4YE2QS", "Code128", "Expired yesterday: a ticket")
EXPIRED_ACCOUNT = SampleCode("8C2G5Z7UW3NP", "QR", "Expired yesterday: an account code")
REVOKED = SampleCode("6R9J3A5KT7MV", "QR", "Unrecognised: revoked")
OTHER_ORGANISATION = SampleCode("2W7E4S9HB5ZG", "QR", "Unrecognised: another organisation's")

SAMPLE_CODES = (
    ACCOUNT,
    TICKET,
    LAST_USE,
    NOT_YET_VALID,
    USED_TICKET,
    EXPIRED_TICKET,
    EXPIRED_ACCOUNT,
    REVOKED,
    OTHER_ORGANISATION,
)
