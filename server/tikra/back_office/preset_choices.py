"""The options of a field that selects a service from the catalogue."""

from collections.abc import Sequence

from wtforms import SelectChoice

from tikra.back_office.labels import describe_uses, describe_validity
from tikra.i18n import Translator
from tikra.models import ServicePreset


def build_preset_choices(
    presets: Sequence[ServicePreset], translator: Translator
) -> list[SelectChoice]:
    return [
        SelectChoice(
            str(preset.id),
            translator.select_name(preset.name_en, preset.name_lt),
            {"data-kind": preset.kind},
        )
        for preset in presets
    ]


def describe_presets(presets: Sequence[ServicePreset], translator: Translator) -> dict[str, str]:
    """Return the line under each option, keyed by the option's value."""
    return {
        str(preset.id): (
            f"{describe_uses(preset, translator)} · {describe_validity(preset, translator)}"
        )
        for preset in presets
    }
