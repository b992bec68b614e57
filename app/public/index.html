<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#000000" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: #000;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #444 transparent;
      }
    </style>
  </head>
  <body>
    <noscript>Driver Dispatch needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
