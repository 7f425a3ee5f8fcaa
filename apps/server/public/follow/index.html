<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Live position · Flight Logger</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/follow-assets/maplibre-gl.css" />
    <link rel="stylesheet" href="/follow-assets/page.css" />
    <script defer src="/follow-assets/maplibre-gl-csp.js"></script>
    <script type="module" src="/follow-assets/page.js"></script>
  </head>
  <body>
    <div id="map"></div>
    <main>
      <p class="brand">Flight Logger</p>
      <header>
        <h1 id="name">Live position</h1>
        <span id="status" role="status"></span>
      </header>
      <p id="notice" role="status">Loading…</p>
      <section id="position" hidden>
        <dl>
          <div>
            <dt>Altitude</dt>
            <dd id="altitude"></dd>
          </div>
          <div>
            <dt>Speed</dt>
            <dd id="speed"></dd>
          </div>
          <div>
            <dt>Last seen</dt>
            <dd id="age"></dd>
          </div>
        </dl>
        <footer>
          <div>
            <p id="source"></p>
            <p id="coordinates"></p>
          </div>
          <button id="centre" type="button">Centre</button>
        </footer>
      </section>
    </main>
  </body>
</html>
