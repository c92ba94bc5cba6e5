<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F6F1E7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0F1624" media="(prefers-color-scheme: dark)" />
    <title>Tabifare</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        /* A sheet that is swiped down must not reload the page. */
        overscroll-behavior-y: none;
      }
      body {
        overflow: hidden;
        background: #f6f1e7;
      }
      #root {
        display: flex;
      }
      /* Korean breaks between words, and Japanese inside it between characters. */
      [lang='ko'] {
        word-break: keep-all;
      }
      [lang='ja'] {
        word-break: normal;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f1624;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Tabifare needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
