{# A page sets `title` at its top level. Tokens and controls are the back office's. #}
{% import "admin/macros/ui.html" as ui %}
<!doctype html>
<html lang="{{ 'zh-Hans' if get_locale().language == 'zh' else 'en' }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ title }}</title>
  <link rel="icon" href="{{ url_for('admin.static', filename='logo.svg') }}">
  {{ bootstrap.load_css() }}
  {% for name in ["theme", "layout", "components", "forms", "folders"] %}
    {{ ui.stylesheet(name) }}
  {% endfor %}
  {% for file_name in ["theme.css", "library.css"] %}
    <link rel="stylesheet" href="{{ url_for('web_library.static', filename=file_name) }}">
  {% endfor %}
  {% block head %}{% endblock %}
</head>
<body>{% block body %}{% endblock %}</body>
</html>
