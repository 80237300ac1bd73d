<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0b0e12" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#ffffff, #0b0e12);
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid light-dark(#0d1319, #f4f6f8);
        outline-offset: 1px;
      }
    </style>
  </head>
  <body>
    <noscript>Pumpfoil needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
