from tikra.models import CalendarUnit, EntitlementKind
from tikra.services.catalogue import PresetInput


def _build_one_time_preset(name_en: str, name_lt: str, *, uses: int, months: int) -> PresetInput:
    return PresetInput(
        name_en=name_en,
        name_lt=name_lt,
        kind=EntitlementKind.ONE_TIME,
        uses=uses,
        validity_count=months,
        validity_unit=CalendarUnit.MONTH,
    )


def _build_monthly_preset(name_en: str, name_lt: str, *, uses: int | None) -> PresetInput:
    return PresetInput(
        name_en=name_en,
        name_lt=name_lt,
        kind=EntitlementKind.SUBSCRIPTION,
        uses=uses,
        period_interval=CalendarUnit.MONTH,
        validity_count=12,
        validity_unit=CalendarUnit.MONTH,
    )


PREMIUM_WASH = _build_one_time_preset(
    "Premium car wash", "Aukščiausios klasės plovimas", uses=3, months=3
)
EXPRESS_WASH = _build_one_time_preset("Express wash", "Greitasis plovimas", uses=1, months=3)
VACUUM = _build_one_time_preset("Vacuum, 10 minutes", "Siurbimas, 10 minučių", uses=5, months=6)
WAX = _build_one_time_preset("Wax coating", "Vaškavimas", uses=2, months=2)
WASH_CLUB = _build_monthly_preset("Wash Club", "Plovyklos abonementas", uses=None)
COFFEE = _build_monthly_preset("Coffee Monthly", "Kavos abonementas", uses=20)
LAUNDRY = _build_monthly_preset("Laundry Plus", "Skalbyklos abonementas", uses=8)

PRESETS = (PREMIUM_WASH, EXPRESS_WASH, VACUUM, WAX, WASH_CLUB, COFFEE, LAUNDRY)
