{# The HTML document of the back office and the web library. #}
{% import "admin/macros/ui.html" as ui %}
<!doctype html>
<html lang="{{ 'zh-Hans' if get_locale().language == 'zh' else 'en' }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="{{ url_for('admin.static', filename='logo.svg') }}">
  {{ bootstrap.load_css() }}
  {% for name in ["theme", "layout", "components", "forms"] %}{{ ui.stylesheet(name) }}{% endfor %}
  {% block site_head %}{% endblock %}
  {% block head %}{% endblock %}
</head>
<body {% block body_attributes %}{% endblock %}>
  {% block body %}{% endblock %}
  {% block body_end %}{% endblock %}
</body>
</html>
