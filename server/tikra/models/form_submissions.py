from tikra.models.base import OrganisationRow


class FormSubmission(OrganisationRow, table=True):
    """A processed back-office form. id is the form's hidden idempotency key."""

    redirect_path: str | None = None
