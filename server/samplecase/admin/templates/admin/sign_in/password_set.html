{% extends "admin/sign_in/message.html" %}
{% set icon_name = "check2-circle" %}
{% set title = _("Your password is set") %}
{% set advice = _("Open the Samplecase app and sign in as %(email)s.", email=user.email) %}
