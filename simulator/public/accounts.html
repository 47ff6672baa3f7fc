<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Accounts · Team Inbox simulator</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="page.css" />
    <style>
      fieldset {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
        margin: 0 0 12px;
        border: 1px solid #d5dbe4;
        border-radius: 8px;
      }
      legend {
        font-weight: 600;
      }
    </style>
    <script type="module" src="accounts.js"></script>
  </head>
  <body>
    <main>
      <h1>The shop's accounts</h1>
      <p>
        Revoke a token, then reply in the app: the whole team gets a banner. Accept the token again
        and press Retry to clear it. A dropped webhook stops messages until the demo's next start.
        <a href="./">Back to the chats</a>
      </p>
      <div id="accounts"></div>
    </main>
  </body>
</html>
