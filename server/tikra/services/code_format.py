"""The text form of customer codes."""

import re
import secrets
import unicodedata

CODE_MIN_LENGTH = 6
CODE_MAX_LENGTH = 64
GENERATED_CODE_LENGTH = 12
# Omits 0, O, 1, I and L, which are easy to misread.
GENERATED_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"

_VALID_CODE = re.compile(rf"[!-~]{{{CODE_MIN_LENGTH},{CODE_MAX_LENGTH}}}")
_GENERATED_CODE = re.compile(rf"[{GENERATED_CODE_ALPHABET}]{{{GENERATED_CODE_LENGTH}}}")
_UPC_DIGITS = re.compile(r"[0-9]{12}")
# Some decoders prefix a GS1-128 barcode with its symbology identifier.
_SYMBOLOGY_IDENTIFIER = re.compile(r"^(\]C1)+")
# Unicode categories: control, format, dash, and the three kinds of separator.
_IGNORED_CATEGORIES = frozenset({"Cc", "Cf", "Pd", "Zl", "Zp", "Zs"})
# A keyboard-mode scanner types these characters for digits on a Lithuanian layout. The minus
# sign is deleted here because Unicode does not classify it as a dash.
_CHARACTER_MAP = str.maketrans("ĄČĘĖĮŠŲŪ„“", "1234567890", "\N{MINUS SIGN}")


def normalize_code(text: str) -> str:
    """Return the form in which a code is stored and compared. The function is idempotent."""
    characters = (char for char in text if unicodedata.category(char) not in _IGNORED_CATEGORIES)
    code = "".join(characters).upper().translate(_CHARACTER_MAP)
    code = _SYMBOLOGY_IDENTIFIER.sub("", code)
    # Phones report an EAN-13 that starts with 0 as a 12-digit UPC-A.
    return f"0{code}" if _is_upc(code) else code


def _is_upc(code: str) -> bool:
    if not _UPC_DIGITS.fullmatch(code):
        return False
    digits = [int(char) for char in code]
    return (3 * sum(digits[0::2]) + sum(digits[1::2])) % 10 == 0


def is_valid_code(normalized_code: str) -> bool:
    return _VALID_CODE.fullmatch(normalized_code) is not None


def generate_code() -> str:
    characters = (secrets.choice(GENERATED_CODE_ALPHABET) for _ in range(GENERATED_CODE_LENGTH))
    code = "".join(characters)
    return generate_code() if _is_upc(code) else code


def format_code(normalized_code: str) -> str:
    """Return a generated code in groups of four, and any other code unchanged."""
    if not _GENERATED_CODE.fullmatch(normalized_code):
        return normalized_code
    return f"{normalized_code[:4]}-{normalized_code[4:8]}-{normalized_code[8:]}"


def mask_code(normalized_code: str) -> str:
    return f"•••{normalized_code[-3:]}"
