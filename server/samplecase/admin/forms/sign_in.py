from flask_babel import lazy_gettext
from wtforms import PasswordField
from wtforms.validators import InputRequired, Length

from samplecase.admin.forms.base import PageForm
from samplecase.admin.forms.fields import REQUIRED_MESSAGE, EmailField
from samplecase.limits import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from samplecase.schemas import remove_unstorable_characters

PASSWORD_ADVICE = lazy_gettext("Use at least %(count)d characters.", count=MIN_PASSWORD_LENGTH)


class EmailForm(PageForm):
    email = EmailField(lazy_gettext("Email"))


class SignInForm(EmailForm):
    password = PasswordField(
        lazy_gettext("Password"),
        [InputRequired(REQUIRED_MESSAGE)],
        filters=[remove_unstorable_characters],
    )


class NewPasswordForm(PageForm):
    password = PasswordField(
        lazy_gettext("New password"),
        [Length(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH, message=PASSWORD_ADVICE)],
        filters=[remove_unstorable_characters],
        description=PASSWORD_ADVICE,
    )
