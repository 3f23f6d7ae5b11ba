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
<body>
  <header>
    <svg viewBox="0 0 32 32" width="32" height="32" aria-hidden="true">
      <rect x="2" y="4" width="28" height="6" rx="3"/>
      <rect x="2" y="13" width="22" height="6" rx="3"/>
      <rect x="2" y="22" width="15" height="6" rx="3"/>
      <circle cx="23" cy="25" r="3" fill="#4ad295"/>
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
