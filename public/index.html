<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F2F2F7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#000000" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f2f2f7;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #000000;
        }
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Hedge Finder needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
