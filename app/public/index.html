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
        /* A phone ignores the body's overflow, and widens the page to fit what is off screen, such as the closed drawer. */
        position: relative;
        overflow: hidden;
      }
      [role='grid'] {
        scrollbar-gutter: stable;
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
