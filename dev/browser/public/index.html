<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* A phone's multiline field grows with its text. */
      textarea {
        field-sizing: content;
      }

      /* A desktop browser reports no insets, so the element that measures them gets a phone's. */
      body > [style*='safe-area-inset-top'] {
        padding: 20px 0 0 !important;
      }
      @media (min-height: 700px) {
        body > [style*='safe-area-inset-top'] {
          padding: 47px 0 34px !important;
        }
      }

      .phone-frame {
        flex: 1;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 12px;
        font:
          13px system-ui,
          sans-serif;
        background: light-dark(#dde3ec, #020617);
      }
      .phone-frame iframe {
        width: 390px;
        height: min(844px, 100vh - 80px);
        border: 10px solid #1e293b;
        border-radius: 48px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
