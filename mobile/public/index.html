<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="text-scale" content="scale" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#040404" media="(prefers-color-scheme: dark)" />
    <title>Form Approval</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Text is sized in rem. On iOS this makes the rem follow the system's text size, as text-scale does on Android. */
      @supports (-webkit-touch-callout: none) {
        html {
          font: -apple-system-body;
        }
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: light-dark(#ffffff, #040404);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* Fades in late, so that a quick start shows no flash of it. The app's own font would delay the app's code. */
      #splash {
        display: grid;
        justify-items: center;
        gap: 16px;
        margin: auto;
        font:
          600 1.25rem system-ui,
          sans-serif;
        animation: appear 200ms 500ms backwards;
      }
      #splash img {
        border-radius: 16px;
      }
      @keyframes appear {
        from {
          opacity: 0;
        }
      }
      :where(:focus-visible) {
        outline: 2px solid light-dark(#11181c, #ecedee);
        outline-offset: -2px;
      }
      nav :focus-visible {
        outline-color: #ffffff;
      }
      @media (prefers-reduced-motion: reduce) {
        [aria-modal] * {
          animation-duration: 1ms !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Form Approval needs JavaScript.</noscript>
    <div id="root">
      <div id="splash"><img src="/icon.png" alt="" width="72" height="72" />Form Approval</div>
    </div>
  </body>
</html>
