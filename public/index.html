<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <meta name="theme-color" content="#F2F2F7" />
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
        background: #f2f2f7;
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
