from flask_babel import gettext as _
from flask_babel import lazy_gettext
from wtforms import BooleanField, RadioField, SelectField

from samplecase import labels
from samplecase.accounts.models import User
from samplecase.accounts.schemas import Language, Role
from samplecase.admin.forms.base import EditForm, PageForm
from samplecase.admin.forms.fields import EmailField, TextField, add_error, build_choices
from samplecase.admin.forms.record_fields import UserField
from samplecase.errors import DuplicateValueError, InvalidValueError
from samplecase.i18n import LANGUAGE_NAMES, select_language


class MemberForm(EditForm):
    name = TextField(lazy_gettext("Full name"), required=True, max_length=100)
    email = EmailField(lazy_gettext("Email"))
    role = RadioField(
        lazy_gettext("Role"),
        coerce=Role,
        choices=build_choices(labels.ROLES),
        default=Role.SALESPERSON,
        description=lazy_gettext("Both use the app. Only administrators open the back office."),
    )
    owner_code = TextField(
        lazy_gettext("Quotation prefix"),
        description=lazy_gettext("The LW in LW-20270315-001. Leave empty for their initials."),
    )

    def add_refusal(self, error: InvalidValueError) -> None:
        if isinstance(error, DuplicateValueError):
            message = _("Someone else already uses this.")
        elif error.field == "role":
            message = _("This is the only administrator. Make someone else an administrator first.")
        else:
            message = _("Use 1 to 8 letters or digits.")
        add_error(self[error.field], message)


class InvitationForm(MemberForm):
    language = SelectField(
        lazy_gettext("Language"),
        coerce=Language,
        choices=build_choices(LANGUAGE_NAMES),
        default=select_language,
    )
    send_email = BooleanField(
        lazy_gettext("Email the invitation"),
        default=True,
        description=lazy_gettext("You also get a link to pass on yourself."),
    )


class MemberDeactivationForm(PageForm):
    new_owner_id = UserField(
        lazy_gettext("Assign their clients to"), blank_label=lazy_gettext("Nobody for now")
    )

    def __init__(self, user: User) -> None:
        super().__init__()
        self.new_owner_id.exclude_user(user)
