<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#020406" />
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
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #f8fafc;
        outline-offset: -2px;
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
