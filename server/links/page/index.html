<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#0b2633" />
    <title>Your delivery</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/delivery/wght.css" />
    <link rel="stylesheet" href="/delivery/page.css" />
    <script type="module" src="/delivery/page.js"></script>
  </head>
  <body>
    <svg hidden>
      <symbol id="clock" viewBox="0 0 24 24">
        <circle cx="12" cy="12" r="9" />
        <path d="M12 7v5.5h4" />
      </symbol>
      <symbol id="tick" viewBox="0 0 24 24">
        <circle cx="12" cy="12" r="9" />
        <path d="m8 12.5 2.7 2.7L16 9" />
      </symbol>
      <symbol id="alert" viewBox="0 0 24 24">
        <circle cx="12" cy="12" r="9" />
        <path d="M12 7.5V13m0 3.3v.2" />
      </symbol>
      <symbol id="home" viewBox="0 0 24 24">
        <path d="m3 11.5 9-8 9 8M5.5 9.5V20H10v-5.5h4V20h4.5V9.5" />
      </symbol>
      <symbol id="lorry" viewBox="0 0 24 24">
        <path d="M5 17H2.5V6H14v11H9m5-8h4l3.5 4v4H19m-5 0h1" />
        <circle cx="7" cy="17" r="2" />
        <circle cx="17" cy="17" r="2" />
      </symbol>
    </svg>

    <header>
      <img id="logo" alt="" hidden />
      <p id="firm" dir="auto"></p>
    </header>

    <main>
      <section id="standing" class="card">
        <div class="lead" role="status">
          <svg class="disc" aria-hidden="true"><use id="icon" href="#clock" /></svg>
          <div>
            <h1 id="heading">Your delivery</h1>
            <p id="detail">Loading…</p>
            <noscript><p>Turn on JavaScript to see it.</p></noscript>
          </div>
        </div>
        <p id="warning" class="notice" role="alert" hidden></p>
        <dl id="facts" hidden></dl>
      </section>

      <figure id="map" class="card" hidden>
        <div class="ground" role="img" aria-label="Map of the van and your address">
          <img id="streets" alt="" hidden />
          <svg id="door" class="marker"><use href="#home" /></svg>
          <svg id="van" class="marker"><use href="#lorry" /></svg>
          <small id="credit" hidden>© OpenStreetMap contributors</small>
        </div>
        <figcaption id="whereabouts"></figcaption>
      </figure>

      <section id="proof" aria-label="Proof of delivery" hidden>
        <div id="photos"></div>
        <p id="trouble" class="notice" role="alert" hidden></p>
        <button id="receipt" class="action">Download the receipt</button>
      </section>
    </main>

    <footer id="contact" hidden>
      <h2>Questions about this delivery?</h2>
      <p id="contactLine" dir="auto"></p>
    </footer>

    <dialog id="viewer" aria-label="Photo">
      <img id="enlarged" alt="" />
      <form method="dialog"><button class="action">Close</button></form>
    </dialog>
  </body>
</html>
