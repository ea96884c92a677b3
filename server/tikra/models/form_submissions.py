from tikra.models.base import OrganisationRow


class FormSubmission(OrganisationRow, table=True):
    """A processed back-office form. id is derived from the form's nonce and values."""

    redirect_path: str | None = None
