<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#020406" />
    <meta name="release" content="%RELEASE%" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black-translucent" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon.png" />
    <title>Team Inbox</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: dark;
        background: #020406;
        overscroll-behavior: none;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A first visit on a slow network takes a while. A quick start is over before this shows. */
      #root:empty::before {
        content: '';
        width: 32px;
        height: 32px;
        margin: auto;
        border: 3px solid transparent;
        border-radius: 50%;
        animation: loading 1s linear 1.5s infinite;
      }
      @keyframes loading {
        from {
          border-top-color: #17cbe8;
        }
        to {
          border-top-color: #17cbe8;
          rotate: 1turn;
        }
      }
      :focus-visible {
        outline: 2px solid #f8fafc;
        outline-offset: -2px;
      }
      /* With large text, the reply box's hint would wrap and be cut through. */
      textarea[rows='1']::placeholder {
        overflow: hidden;
        text-overflow: ellipsis;
        white-space: nowrap;
      }
      /* A field shows focus on its frame. */
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Team Inbox needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
