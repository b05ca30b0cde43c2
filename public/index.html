<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0B1A1F" />
    <title>Caption Studio</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/square.png" />
    <link rel="preload" href="/settings.json" as="fetch" crossorigin />
    <script>
      // Written into the page, so that it also runs when every other download fails.
      addEventListener(
        'error',
        ({ target }) => target.defer && (document.getElementById('start-failed').hidden = false),
        true,
      );
    </script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: dark;
        background: #0b1a1f;
        scrollbar-color: #1f4a52 transparent;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root:empty::before {
        content: '';
        width: 36px;
        height: 36px;
        margin: auto;
        border: 4px solid #14b8a633;
        border-top-color: #14b8a6;
        border-radius: 50%;
      }
      #start-failed:not([hidden]) {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        padding: 20px;
        background: #0b1a1f;
        font:
          16px/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
      #start-failed a {
        margin-top: 12px;
        padding: 16px;
        border-radius: 14px;
        background: #14b8a6;
        color: #0b1a1f;
        font-weight: 600;
        text-decoration: none;
      }
      @media (prefers-reduced-motion: no-preference) {
        #root:empty::before {
          animation: turn 0.9s linear infinite;
        }
      }
      @keyframes turn {
        to {
          rotate: 1turn;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="start-failed" role="alert" hidden>
      <p>The app could not be downloaded. Check your connection.</p>
      <p lang="si">ඇප් එක ඩවුන්ලෝඩ් වුණේ නැහැ. ඉන්ටර්නෙට් තියෙනවද බලන්න.</p>
      <a href="">Retry · <span lang="si">ආයෙත් උත්සාහ කරන්න</span></a>
    </div>
  </body>
</html>
