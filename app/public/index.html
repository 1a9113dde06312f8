<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      /* A scroll bar would take its width from a barcode on a narrow screen. */
      * {
        scrollbar-width: thin;
      }
    </style>
  </head>
  <body>
    <noscript>%WEB_TITLE% needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
