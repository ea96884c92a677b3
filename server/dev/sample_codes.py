"""The seeded codes, one for each case that the app distinguishes."""

from typing import NamedTuple

from zxingcpp import BarcodeFormat


class SampleCode(NamedTuple):
    code: str
    barcode_format: BarcodeFormat
    description: str


ACCOUNT = SampleCode(
    "7K3M9Q2XH4TB", BarcodeFormat.QRCode, "Valid: 2 of 3 washes left, and subscriptions"
)
TICKET = SampleCode("5T8W2N6RJ9CD", BarcodeFormat.Code128, "Valid: a single-use ticket")
LAST_USE = SampleCode("0036000291452", BarcodeFormat.EAN13, "Valid: one use left")
NOT_YET_VALID = SampleCode(
    "9F4P7D2MK6XA", BarcodeFormat.QRCode, "Valid, with nothing to redeem yet"
)
USED_TICKET = SampleCode("4771234567893", BarcodeFormat.EAN13, "Already used")
EXPIRED_TICKET = SampleCode("3H6V8B4YE2QS", BarcodeFormat.Code128, "Expired yesterday: a ticket")
EXPIRED_ACCOUNT = SampleCode(
    "8C2G5Z7UW3NP", BarcodeFormat.QRCode, "Expired yesterday: an account code"
)
REVOKED = SampleCode("6R9J3A5KT7MV", BarcodeFormat.QRCode, "Unrecognised: revoked")
OTHER_ORGANISATION = SampleCode(
    "2W7E4S9HB5ZG", BarcodeFormat.QRCode, "Unrecognised: another organisation's"
)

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
