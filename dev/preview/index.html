<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <link rel="icon" href="data:," />
    <title>Belfry</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body * {
        font-family: 'Inter Variable', sans-serif !important;
      }
      input,
      textarea {
        outline: none;
      }
      #root {
        display: flex;
        height: 100%;
        overflow: clip;
      }
      aside {
        display: none;
      }
      @media (min-width: 900px) {
        body {
          display: flex;
          justify-content: center;
          align-items: center;
          gap: 32px;
          background: #dde3e0;
        }
        #root,
        aside {
          width: 390px;
          height: min(844px, 96vh);
          border-radius: 36px;
        }
        aside {
          display: grid;
          grid-template-rows: auto 1fr;
          gap: 12px;
          width: 460px;
        }
        aside button {
          padding: 12px;
          border: 0;
          border-radius: 16px;
          background: white;
          font-size: 15px;
          font-weight: 700;
          cursor: pointer;
        }
        iframe {
          width: 100%;
          height: 100%;
          border: 0;
          border-radius: 24px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside>
      <button id="test-login">Sign in to the sample account</button>
      <iframe title="Outbox" src="/api/dev/outbox" loading="lazy"></iframe>
    </aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
