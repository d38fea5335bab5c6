{# A page sets `title` at its top level. #}
{% import "admin/macros/ui.html" as ui %}
<!doctype html>
<html lang="{{ 'zh-Hans' if get_locale().language == 'zh' else 'en' }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="csrf-token" content="{{ csrf_token() }}">
  <title>{{ title }} · Samplecase</title>
  <link rel="icon" href="{{ url_for('admin.static', filename='logo.svg') }}">
  {{ bootstrap.load_css() }}
  {% for name in ["theme", "layout", "components", "details", "lists", "stacked-table", "forms", "pickers"] %}
    {{ ui.stylesheet(name) }}
  {% endfor %}
  {{ ui.script("main") }}
  {% block brand_stylesheet %}{% endblock %}
  {% block head %}{% endblock %}
</head>
<body data-network-error="{{ _('The server cannot be reached. Check your connection and try again.') }}"
      data-session-error="{{ _('You are signed out. Sign in again in a new tab, then retry here.') }}"
      data-upload-error="{{ _('Wait until the upload has finished, then save.') }}">
  {% block body %}{% endblock %}
  <div class="notices" role="status">
    {% for message in get_flashed_messages() %}<p class="notice">{{ message }}</p>{% endfor %}
  </div>
  {{ bootstrap.load_js() }}
</body>
</html>
