{% extends "admin/sign_in/message.html" %}
{% set icon_name = "hourglass-bottom" %}
{% set title = _("This link no longer works") %}
{% set advice = _("It has been used already, or it has expired.") %}
{% set link_label = _("Get a new link") %}
{% set link_url = url_for(".send_password_link") %}
