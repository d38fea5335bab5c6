{% extends "admin/sign_in/message.html" %}
{% set icon_name = "envelope-check" %}
{% set title = _("Check your email") %}
{% set advice = _("If %(email)s has an account, a link to set a new password is on its way.", email=email) %}
{% set link_label = _("Back to sign-in") %}
