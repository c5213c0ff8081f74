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
      html,
      body,
      #root {
        display: flex;
        height: 100%;
        margin: 0;
        width: 100%;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
