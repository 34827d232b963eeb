<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F1F5FA" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0D1424" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      /* The palettes' ground colours, so that nothing flashes before the script loads. */
      html {
        background: #f1f5fa;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0d1424;
        }
      }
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
      }
      #opening {
        margin: auto;
        font:
          15px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Peptide Tracker.</noscript>
    <!-- These words also load the system's font while the app downloads. -->
    <div id="root">
      <p id="opening"><b>Peptide</b> Tracker</p>
    </div>
    <script>
      // Its first use loads the browser's locale data, which can happen while the app downloads.
      new Intl.DateTimeFormat(undefined, { hour: 'numeric' });
    </script>
  </body>
</html>
