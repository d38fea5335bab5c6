{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% import "admin/macros/lists.html" as lists %}
{% from "admin/quotations/macros.html" import quotation_table %}
{% set title = _("Quotations") %}

{% block content %}
  {% if page.has_no_records %}
    {{ ui.page_header(title) }}
    <div class="card">
      {% call ui.empty_state("file-text", _("No quotations yet"), _("When a salesperson submits a signed quotation in the app, it appears here and you get an email.")) %}
        {{ ui.link_button(_("Go to your team"), url_for("admin.team.list_members")) }}
      {% endcall %}
    </div>
  {% else %}
    {% call ui.page_header(title) %}
      {{ ui.link_button(_("Export"), build_list_url(url_for("admin.exports.export_list", list_name="quotations"), all=1), icon_name="download") }}
    {% endcall %}
    {% call lists.filter_bar(filters, _("Number, client or tracking number")) %}
      {{ forms.control(filters.owner, aria_label=filters.owner.label.text) }}
      <div class="date-range">
        {{ forms.control(filters.first_day, aria_label=filters.first_day.label.text) }} –
        {{ forms.control(filters.last_day, aria_label=filters.last_day.label.text) }}
      </div>
    {% endcall %}
    {{ lists.chips(dict({"": _("All")}, **labels.QUOTATION_STATUSES), page.subset_counts) }}
    {% call lists.results(page) %}
      {% call lists.bulk_bar(page) %}
        {{ lists.bulk_action(_("Accept"), url_for(".change_status", status_name="accepted")) }}
        {{ lists.bulk_action(_("Reject"), url_for(".change_status", status_name="rejected")) }}
        {{ lists.bulk_action(_("Mark as shipped"), url_for(".change_status", status_name="shipped")) }}
        {{ lists.bulk_action(_("Export"), url_for("admin.exports.export_list", list_name="quotations"), is_download=true) }}
      {% endcall %}
      {{ quotation_table(page.rows, is_selectable=true) }}
    {% endcall %}
  {% endif %}
{% endblock %}
