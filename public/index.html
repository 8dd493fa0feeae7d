<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FFF6E5" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1C1410" media="(prefers-color-scheme: dark)" />
    <meta name="description" content="Earn money for buying groceries close to their best-by date." />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #fff6e5;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1c1410;
        }
      }
      #root {
        display: flex;
      }
      /* A field that takes the focus scrolls into view with its label and its error. */
      input {
        scroll-margin-block: 48px 96px;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Food Waste Rewards.</noscript>
    <div id="root"></div>
  </body>
</html>
