<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Belfry outbox</title>
    <link rel="stylesheet" href="outbox/page.css" />
    <script type="module" src="outbox/page.js"></script>
  </head>
  <body>
    <header>
      <h1>Outbox</h1>
      <p id="clock" role="timer" aria-label="Development clock"></p>
      <nav class="controls" aria-label="Advance the clock">
        <button data-minutes="1">+1 min</button>
        <button data-minutes="5">+5 min</button>
        <button data-minutes="60">+1 hour</button>
        <button data-minutes="1440">+1 day</button>
      </nav>
    </header>
    <main></main>
    <template>
      <article>
        <div class="summary">
          <span class="channel"></span>
          <strong class="address"></strong>
          <time class="muted"></time>
        </div>
        <p class="bubble"></p>
        <div class="controls answers"></div>
        <form class="controls">
          <input
            name="reply"
            aria-label="Reply text"
            placeholder="Answer as the recipient"
            required
          />
          <button>Reply</button>
        </form>
        <div class="controls links">
          <a class="page-link" target="_blank">Open the link</a>
          <a class="email-link" target="_blank">Show the e-mail</a>
          <button class="receipt" value="delivered">Report delivered</button>
          <button class="receipt" value="failed">Report failed</button>
        </div>
        <output class="muted"></output>
      </article>
    </template>
  </body>
</html>
