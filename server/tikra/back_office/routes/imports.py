from collections.abc import AsyncIterator
from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import StreamingResponse
from starlette.datastructures import UploadFile
from wtforms import FileField

from tikra.back_office.dependencies import FORM_METHODS, CurrentPage, PageNumber
from tikra.back_office.flash import build_redirect
from tikra.back_office.forms import PageForm
from tikra.back_office.import_messages import ImportMessages
from tikra.database import Database
from tikra.i18n import Translator
from tikra.i18n import gettext_noop as _
from tikra.models import PurchaseImport
from tikra.services.catalogue import list_presets
from tikra.services.csv_files import BYTE_ORDER_MARK, format_csv_rows
from tikra.services.imports import confirmation, history
from tikra.services.imports.creation import create_import
from tikra.services.imports.errors import ImportFileError
from tikra.services.imports.header import REQUIRED_COLUMNS
from tikra.services.imports.limits import MAX_FILE_BYTES
from tikra.services.imports.preview import list_sample_purchases
from tikra.services.imports.reading import ACCEPTED_SUFFIXES
from tikra.services.imports.template import build_template
from tikra.web.dependencies import AppResources

IMPORTS_PATH = "/back-office/imports"

_ERROR_CSV_HEADINGS = (_("Row"), _("Column"), _("Value"), _("Problem"), _("What to fix"))

router = APIRouter(prefix="/imports")


class UploadForm(PageForm):
    file = FileField()


@router.api_route("", methods=FORM_METHODS)
async def upload_file(
    page: CurrentPage, resources: AppResources, page_number: PageNumber = 1
) -> Response:
    form = page.build_form(UploadForm)
    messages = ImportMessages(page.translator)
    upload = form.file.data
    if isinstance(upload, UploadFile) and upload.filename:
        # Return the connection to the pool while the file is parsed.
        await page.session.close()
        try:
            purchase_import = await create_import(
                resources.database,
                actor=page.actor,
                file_name=upload.filename,
                content=await upload.read(),
                upload_directory=resources.settings.upload_directory,
                now=page.now,
            )
            return build_redirect(page.request, f"{IMPORTS_PATH}/{purchase_import.id}")
        except ImportFileError as error:
            form.add_error("file", messages.describe_file_error(error.kind, error.columns))
    elif page.is_submission:
        form.add_error("file", page.gettext("Choose a file first."))

    organisation_id = page.organisation.id
    return page.render(
        "imports/list.html",
        form=form,
        messages=messages,
        imports=await history.list_imports(
            page.session, organisation_id=organisation_id, page_number=page_number
        ),
        has_services=bool(await list_presets(page.session, organisation_id=organisation_id)),
        accepted_suffixes=ACCEPTED_SUFFIXES,
        max_file_bytes=MAX_FILE_BYTES,
        required_columns=REQUIRED_COLUMNS,
    )


@router.get("/template")
async def download_template(page: CurrentPage) -> Response:
    locale = page.administrator.locale
    return Response(
        build_template(locale),
        media_type="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
        headers={"Content-Disposition": f'attachment; filename="tikra-import-{locale}.xlsx"'},
    )


@router.get("/{import_id}")
async def show_import(
    page: CurrentPage,
    import_id: UUID,
    page_number: PageNumber = 1,
    kind: str = "",
    column: str = "",
) -> Response:
    purchase_import = await page.get_row(PurchaseImport, import_id)
    variables = {"purchase_import": purchase_import, "import_path": f"{IMPORTS_PATH}/{import_id}"}
    if not purchase_import.error_count:
        samples = list_sample_purchases(purchase_import)
        return page.render("imports/purchases.html", samples=samples, **variables)

    groups = await history.list_error_groups(page.session, purchase_import=purchase_import)
    selected_group = next(
        (group for group in groups if (group.kind, group.column or "") == (kind, column)), None
    )
    errors = await history.list_errors(
        page.session, purchase_import=purchase_import, page_number=page_number, group=selected_group
    )
    return page.render(
        "imports/errors.html",
        messages=ImportMessages(page.translator),
        groups=groups,
        selected_group=selected_group,
        errors=errors,
        **variables,
    )


@router.get("/{import_id}/errors")
async def download_errors(page: CurrentPage, resources: AppResources, import_id: UUID) -> Response:
    purchase_import = await page.get_row(PurchaseImport, import_id)
    return StreamingResponse(
        _generate_error_csv(resources.database, purchase_import, page.translator),
        media_type="text/csv",
        headers={"Content-Disposition": 'attachment; filename="tikra-import-errors.csv"'},
    )


async def _generate_error_csv(
    database: Database, purchase_import: PurchaseImport, translator: Translator
) -> AsyncIterator[str]:
    messages = ImportMessages(translator)
    headings = map(translator.gettext, _ERROR_CSV_HEADINGS)
    yield BYTE_ORDER_MARK + format_csv_rows([headings], locale=translator.locale)
    async for errors in history.stream_errors(database, purchase_import=purchase_import):
        rows = (
            (
                str(error.row_number),
                messages.get_column_title(error.column),
                error.value,
                messages.describe_row_error(error),
                messages.get_advice(error.kind),
            )
            for error in errors
        )
        yield format_csv_rows(rows, locale=translator.locale)


@router.post("/{import_id}/confirm")
async def confirm_import(page: CurrentPage, resources: AppResources, import_id: UUID) -> Response:
    import_path = f"{IMPORTS_PATH}/{import_id}"
    # This also rolls back the form submission: an import is written once without it.
    await page.session.close()
    try:
        purchase_import = await confirmation.confirm_import(
            resources.database,
            actor=page.actor,
            import_id=import_id,
            upload_directory=resources.settings.upload_directory,
            now=page.now,
        )
    except ImportFileError as error:
        message = ImportMessages(page.translator).describe_file_error(error.kind)
        return build_redirect(page.request, import_path, message, level="error")
    if purchase_import.completed_at is None:
        message = page.gettext(
            "Purchases, codes or services changed after the preview, so nothing was imported. "
            "The preview is now up to date."
        )
        return build_redirect(page.request, import_path, message, level="info")
    return build_redirect(page.request, import_path)


@router.post("/{import_id}/discard")
async def discard_import(page: CurrentPage, resources: AppResources, import_id: UUID) -> Response:
    is_discarded = await confirmation.discard_import(
        page.session,
        actor=page.actor,
        import_id=import_id,
        upload_directory=resources.settings.upload_directory,
    )
    if not is_discarded:
        message = page.gettext("This file has already been imported, so it cannot be discarded.")
        return build_redirect(page.request, f"{IMPORTS_PATH}/{import_id}", message, level="error")
    message = page.gettext("File discarded. Nothing was imported.")
    return await page.commit_and_redirect(IMPORTS_PATH, message)
