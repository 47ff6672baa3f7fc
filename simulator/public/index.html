<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Team Inbox simulator</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="page.css" />
    <script type="module" src="page.js"></script>
    <script type="module" src="agents.js"></script>
  </head>
  <body>
    <nav>
      <h1>Simulator</h1>
      <p>Write to the shop as a customer. Nothing leaves this machine.</p>
      <p><a href="accounts.html">Revoke a token or drop a webhook</a></p>
      <details id="agents" hidden><summary>Expire a sign-in or disable an agent</summary></details>
      <form id="new-customer">
        <label
          >Channel
          <select name="accountId"></select
        ></label>
        <label>Name <input name="name" required /></label>
        <label
          >Phone (WhatsApp shows it) <input name="phone" type="tel" placeholder="+84901234567"
        /></label>
        <button>New customer</button>
      </form>
      <div id="chats"></div>
    </nav>
    <main hidden>
      <header>
        <h2></h2>
        <label
          >The shop's replies are
          <select id="treatment">
            <option value="deliver">delivered</option>
            <option value="refuse">refused</option>
            <option value="throttle">held back by a rate limit</option>
            <option value="lose">taken without an answer</option>
          </select></label
        >
        <button id="read">Mark as read</button>
        <label><input id="block" type="checkbox" /> Block the shop</label>
      </header>
      <ol id="messages" aria-label="Messages"></ol>
      <p id="notice" role="alert"></p>
      <div id="extras">
        <span id="samples"></span>
        <label>Your own file <input id="attach" type="file" /></label>
      </div>
      <form id="write">
        <input
          name="text"
          aria-label="Message"
          placeholder="Write as this customer"
          autocomplete="off"
          required
        />
        <button>Send</button>
        <button id="outside">Answer as the shop's owner</button>
      </form>
    </main>
  </body>
</html>
