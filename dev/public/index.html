<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
        text-rendering: geometricPrecision;
      }
      #root {
        display: flex;
      }

      /* A phone draws no focus ring around a text field. */
      input,
      textarea {
        outline: none;
      }

      /* The clock and the home indicator show while the browser emulates a phone's safe area. */
      body::before,
      body::after {
        position: fixed;
        z-index: 1;
        mix-blend-mode: difference;
        pointer-events: none;
      }
      body::before {
        content: '9:41';
        top: 0;
        left: 36px;
        height: env(safe-area-inset-top);
        overflow: hidden;
        color: white;
        font: 600 15px / env(safe-area-inset-top) 'Segoe UI';
      }
      body::after {
        content: '';
        bottom: 8px;
        left: calc(50% - 67px);
        width: 134px;
        height: min(5px, env(safe-area-inset-bottom));
        border-radius: 3px;
        background: white;
      }
      /* A multiline input grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
