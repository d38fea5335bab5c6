{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/lists.html" as lists %}
{% from "admin/quotations/macros.html" import STATUS_TONES, review_banner, status_badge %}
{% set title = quotation.number %}
{% set currency = quotation.currency %}

{% macro status_button(label, status_name, style) %}
  {{ ui.dialog_button(label, url_for(".change_status", status_name=status_name, id=quotation.id), style) }}
{% endmacro %}

{% macro line_row(line) %}
  <tr>
    <td>
      <div class="row-summary">
        {{ ui.thumbnail(line.image_url and line.image_url.rpartition("/")[2]) }}
        <div>
          <strong>{{ line.product_name }}</strong>
          <small>{{ [line.variant_name, line.code] | select | join(" · ") }}</small>
          {% if line.note %}<small class="multiline fst-italic">{{ line.note }}</small>{% endif %}
        </div>
      </div>
    </td>
    <td class="numeric">{{ line.qty | number }} {{ line.unit }}</td>
    <td class="numeric unit-price-cell">
      {% if line.agreed_unit_price is none %}
        {{ line.unit_price | money(currency) }}
        {% if line.line_discount_pct %}<small>−{{ line.line_discount_pct | number }}%</small>{% endif %}
      {% else %}
        {{ line.agreed_unit_price | money(currency) }}
        <small><s>{{ line.unit_price | money(currency) }}</s></small>
      {% endif %}
    </td>
    <td class="numeric fw-semibold trailing-cell">{{ line.line_total | money(currency) }}</td>
  </tr>
{% endmacro %}

{% block content %}
  {% set subtitle = _("Signed as %(number)s", number=quotation.original_number) if quotation.original_number %}
  {% call ui.page_header(title, url_for(".list_quotations"), subtitle, status_badge(quotation.status)) %}
    {% if quotation.pdf_hash %}
      {{ ui.link_button(_("Signed PDF"), url_for(".download_pdf", quotation_id=quotation.id), icon_name="file-earmark-pdf", target="_blank") }}
    {% endif %}
    {{ ui.link_button(_("Export"), url_for("admin.exports.export_list", list_name="quotations", id=quotation.id), icon_name="download") }}
    {% if quotation.status == "submitted" %}
      {{ status_button(_("Reject"), "rejected", "soft-danger") }}
      {{ status_button(_("Accept"), "accepted", "primary") }}
    {% elif quotation.status == "accepted" %}
      {{ status_button(_("Mark as shipped"), "shipped", "primary") }}
    {% elif quotation.status == "shipped" %}
      {{ ui.dialog_button(_("Tracking number"), url_for(".edit_tracking_number", quotation_id=quotation.id), icon_name="pencil") }}
    {% endif %}
  {% endcall %}

  {{ review_banner(quotation) }}

  <div class="columns">
    <div class="card-stack">
      {% call ui.card(is_flush=true) %}
        {% call lists.table(_("Lines"), is_stacked=true) %}
          <thead>
            <tr>
              <th>{{ _("Product") }}</th>
              <th class="numeric">{{ _("Quantity") }}</th>
              <th class="numeric">{{ _("Unit price") }}</th>
              <th class="numeric">{{ _("Line total") }}</th>
            </tr>
          </thead>
          <tbody>{% for line in quotation.lines %}{{ line_row(line) }}{% endfor %}</tbody>
        {% endcall %}
        <dl class="totals numeric">
          {% if quotation.order_discount_pct %}
            <dt>{{ _("Subtotal") }}</dt><dd>{{ quotation.subtotal | money(currency) }}</dd>
            <dt>{{ _("Order discount") }} {{ quotation.order_discount_pct | number }}%</dt>
            <dd>−{{ (quotation.subtotal - quotation.total) | money(currency) }}</dd>
          {% endif %}
          <dt>{{ _("Total") }} ({{ currency }})</dt><dd>{{ quotation.total | money(currency) }}</dd>
        </dl>
      {% endcall %}

      {% call ui.card(_("Details")) %}
        <dl class="details">
          {{ ui.detail(_("Notes"), quotation.notes) }}
          {{ ui.detail(_("Terms"), quotation.terms) }}
          {{ ui.detail(_("Valid until"), quotation.valid_until | day) }}
          {{ ui.detail(_("Client’s copy goes to"), quotation.copy_recipient_email) }}
        </dl>
      {% endcall %}

      {% call ui.card(_("History")) %}
        <ol class="timeline">
          {% for change in quotation.status_history | reverse %}
            <li class="tone-{{ STATUS_TONES[change.status] }}">
              <strong>{{ labels.QUOTATION_STATUSES[change.status] }}</strong>
              {% if change.note %}
                <p class="multiline">{{ _("Tracking number: %(number)s", number=change.note) if change.status == "shipped" else change.note }}</p>
              {% endif %}
              <small>{{ change.user_name }} · {{ change.changed_at | timestamp }}</small>
            </li>
          {% endfor %}
        </ol>
      {% endcall %}
    </div>

    <div class="card-stack">
      {% if next_quotation %}
        <a class="card next-link d-print-none" rel="next" href="{{ url_for('.show_quotation', quotation_id=next_quotation.id) }}">
          <span>
            <small>{{ _("Next to review") if next_quotation.status == "submitted" else _("Next to ship") }}</small>
            {{ next_quotation.client_snapshot.name }}
          </span>
          {{ ui.icon("arrow-right") }}
        </a>
      {% endif %}
      {% call ui.card(_("Client")) %}
        <a class="row-summary" href="{{ url_for('admin.clients.show_client', client_id=quotation.client_id) }}">
          {{ ui.avatar(quotation.client_snapshot.name) }}{{ quotation.client_snapshot.name }}
        </a>
        <dl class="details">
          {{ ui.detail(_("Contact person"), quotation.client_snapshot.contact) }}
          {% for field in quotation.client_snapshot.fields %}{{ ui.detail(field.label, field.value | client_value) }}{% endfor %}
          {{ ui.detail(_("Salesperson"), quotation.owner.name) }}
        </dl>
      {% endcall %}

      {% call ui.card(_("Signature")) %}
        <img class="signature" src="{{ url_for('.download_signature', quotation_id=quotation.id) }}"
             alt="{{ _('Signature of %(name)s', name=quotation.signer_name) }}">
        <p><strong>{{ quotation.signer_name }}</strong><br><small>{{ quotation.signed_at | timestamp }}</small></p>
        {% if not quotation.pdf_hash %}<small>{{ _("The signed PDF arrives with the salesperson’s next sync.") }}</small>{% endif %}
      {% endcall %}
    </div>
  </div>
{% endblock %}
