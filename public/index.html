<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>Textferry</title>
    <meta
      name="description"
      content="Read and answer the texts of your Android phone, end-to-end encrypted." />
    <meta name="referrer" content="strict-origin" />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="theme-color"
      content="#FEFBFF"
      media="(prefers-color-scheme: light)" />
    <meta
      name="theme-color"
      content="#1B1B1F"
      media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #fefbff;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1b1b1f;
        }
      }
    </style>
  </head>
  <!-- Page translation would send decrypted texts to the browser's vendor. -->
  <body translate="no">
    <noscript>Turn on JavaScript to use Textferry.</noscript>
    <div id="root"></div>
  </body>
</html>
