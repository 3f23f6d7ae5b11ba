<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <link rel="icon" href="data:,">
  <title>{% block title %}{% endblock %} · Cuestack</title>
  <style>{% include "page.css" %}</style>
</head>
<body class="{% block body_class %}{% endblock %}">
  <header>
    <svg viewBox="0 0 54 54" width="26" height="26" aria-hidden="true">
      <rect y="3" width="36" height="12" rx="6"/>
      <circle cx="48" cy="9" r="6" fill="var(--success)"/>
      <rect y="21" width="54" height="12" rx="6" opacity="0.7"/>
      <rect y="39" width="54" height="12" rx="6" opacity="0.4"/>
    </svg>
    Cuestack
  </header>
  <main>{% block content %}{% endblock %}</main>
  <footer>
    <span>{{ settings.operator_name }}</span>
    <a href="{{ settings.public_url }}/privacy">Privacy policy</a>
    <a href="{{ settings.public_url }}/delete-account">Delete account</a>
    <a href="mailto:{{ settings.contact_email }}">Contact</a>
  </footer>
</body>
</html>
