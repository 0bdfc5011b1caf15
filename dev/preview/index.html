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
      /* A multiline input on a phone grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* Unlike a phone, a browser scrolls a sheet's container to an input that takes the focus while the sheet slides in. */
      [style*='overflow: hidden']:has([role='dialog']) {
        overflow: clip !important;
      }
      /* react-native-web ignores `cursorColor`, without which an input with invisible text has no caret. */
      textarea {
        caret-color: #10b981;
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
          display: flex;
          flex-direction: column;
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
        #notifications {
          display: grid;
          gap: 8px;
          max-height: 40%;
          overflow-y: auto;
        }
        #notifications:empty {
          display: none;
        }
        #notifications article {
          padding: 0 4px;
          border-radius: 20px;
          background: white;
        }
        #notifications button {
          color: #047857;
        }
        #notifications button:first-child {
          width: 100%;
          padding-bottom: 0;
          color: #111827;
          font-weight: 400;
          text-align: left;
          white-space: pre-line;
        }
        #notifications button::first-line {
          font-weight: 700;
        }
        iframe {
          flex: 1;
          border: 0;
          border-radius: 24px;
        }
      }
      #phone-controls {
        padding: 12px;
        border-radius: 12px;
        background: white;
        font: 600 15px sans-serif;
      }
      #phone-controls button {
        width: 100%;
        margin-top: 8px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside>
      <button id="test-login">Sign in to the sample account</button>
      <details id="phone-controls">
        <summary>Phone</summary>
        <button id="background-job">Run the background job</button>
        <button value="belfry://new/reminder">Quick action: reminder</button>
        <button value="belfry://new/task">Quick action: task</button>
        <button value="belfry://new/expense">Quick action: expense</button>
        <button value="belfry://new/note">Quick action: note</button>
      </details>
      <section id="notifications" aria-label="System notifications"></section>
      <iframe title="Outbox" src="/api/dev/outbox" loading="lazy"></iframe>
    </aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
