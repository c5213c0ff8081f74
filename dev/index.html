<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Daykeep</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Montserrat-Medium;
        src: url(/assets/src/assets/fonts/Montserrat-Medium.ttf);
      }
      @font-face {
        font-family: Montserrat-SemiBold;
        src: url(/assets/src/assets/fonts/Montserrat-SemiBold.ttf);
      }
      @font-face {
        font-family: Montserrat-Bold;
        src: url(/assets/src/assets/fonts/Montserrat-Bold.ttf);
      }
      :root {
        color-scheme: light dark;
      }
      html,
      body,
      #root,
      .phone {
        display: flex;
        height: 100%;
        margin: 0;
        width: 100%;
      }
      .phone {
        flex-direction: column;
        overflow: hidden;
      }
      /* A phone keeps the layout of a covered screen, and FlashList measures it. */
      .phone [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* A browser can still find, select and focus transparent text. */
      .phone [aria-hidden='true'][style*='opacity: 0;'] {
        visibility: hidden;
      }
      @media (min-width: 860px) {
        #root {
          align-items: center;
          background: light-dark(#e6e4f2, #0b0b14);
          gap: 40px;
          justify-content: center;
        }
        .phone {
          background: light-dark(#f9f7ff, #1a1a2e);
          border: 10px solid #2a2d3e;
          border-radius: 48px;
          box-shadow: 0 24px 60px #0005;
          height: min(816px, 100% - 72px);
          padding: 20px 0 8px;
          width: 390px;
        }
        .panel {
          font: 13px/20px Montserrat-Medium;
          max-height: calc(100% - 32px);
          overflow-y: auto;
          width: 380px;
        }
        .panel h1 {
          font: 20px Montserrat-Bold;
        }
        .panel fieldset {
          align-items: center;
          background: light-dark(#fff, #16213e);
          border: 0;
          border-radius: 16px;
          display: flex;
          flex-wrap: wrap;
          gap: 8px;
          margin: 0 0 12px;
          min-width: 0;
          padding: 14px 16px;
        }
        .panel legend {
          float: left;
          font-family: Montserrat-Bold;
          padding: 0;
          width: 100%;
        }
        .panel label {
          align-items: center;
          display: flex;
          gap: 6px;
        }
        .panel :is(p, ol, ul) {
          margin: 0;
          overflow-wrap: anywhere;
          width: 100%;
        }
        .panel :is(a, button, select, input[type='datetime-local']) {
          background: light-dark(#eaeeff, #1f2c52);
          border: 0;
          border-radius: 8px;
          color: inherit;
          cursor: pointer;
          font: inherit;
          padding: 6px 10px;
          text-decoration: none;
        }
      }
    </style>
  </head>
  <body>
    <script src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
