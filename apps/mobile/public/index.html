<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F7F3EC" />
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <title>Dermomap</title>
    <style>
      :root {
        --page: #f7f3ec;
        --focus: #2b2722;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #1a1714;
          --focus: #f2ede3;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--page);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* No specificity, so that a field can draw the ring around its whole box instead. */
      :where(:focus-visible) {
        outline: 2px solid var(--focus);
        outline-offset: 2px;
      }
      * {
        scrollbar-width: thin;
      }
    </style>
  </head>
  <body>
    <noscript>Dermomap needs JavaScript. Turn it on in your browser's settings.</noscript>
    <div id="root"></div>
  </body>
</html>
