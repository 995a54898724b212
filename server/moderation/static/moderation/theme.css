/* Declared on body, so that they override the admin's light and dark themes alike. */
body {
  --primary: #33425c;
  --secondary: #0f172a;
  --accent: #ff9a62;
  --header-bg: #0f172a;
  --header-color: #f1f5f9;
  --header-branding-color: #ff9a62;
  --breadcrumbs-bg: #33425c;
  --selected-row: rgb(255 154 98 / 14%);
}

#site-name {
  font-weight: 600;
}

div.breadcrumbs a,
.decision-page p a {
  text-decoration: underline;
}

#nav-sidebar .current-model a {
  color: var(--body-fg);
  font-weight: 600;
}
