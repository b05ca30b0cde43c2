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
    <link rel="preload" href="/canvaskit.wasm" as="fetch" crossorigin />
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
  </body>
</html>
