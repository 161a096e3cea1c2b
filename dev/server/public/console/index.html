<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Gadeuk dev console</title>
    <link rel="icon" href="/dev/assets/logo.svg" />
    <link rel="stylesheet" href="/dev/assets/base.css" />
    <link rel="stylesheet" href="/dev/assets/console/console.css" />
    <link rel="stylesheet" href="/dev/assets/console/preview.css" />
    <link rel="stylesheet" href="/dev/assets/console/pump.css" />
    <script type="module" src="/dev/assets/console/main.js"></script>
  </head>
  <body>
    <aside class="phone-column">
      <div class="phone">
        <iframe id="preview" title="App preview" allow="clipboard-write"></iframe>
        <div id="bundling-note" class="bundling-note">
          <img src="/dev/assets/logo.svg" alt="" width="72" height="72" />
          <strong>Bundling the app…</strong>
          <p>
            The first bundle can take a few minutes. The preview needs <code>npm run dev</code>.
          </p>
        </div>
      </div>
    </aside>

    <main>
      <header>
        <img src="/dev/assets/logo.svg" alt="" width="32" height="32" />
        <h1>Gadeuk dev console</h1>
        <p>Sign in as Regular driver, pay for fuel, then enter the number at the pump.</p>
        <a href="/docs" target="_blank">API docs</a>
      </header>
      <output id="connection-status" class="status error" aria-label="Connection status"></output>

      <div class="columns">
        <div class="stack">
          <section class="card stack" aria-labelledby="pump-heading">
            <h2 id="pump-heading">Pump</h2>
            <fieldset id="station-picker" class="row">
              <select id="station-select" aria-label="Station"></select>
              <input
                id="station-search"
                type="search"
                aria-label="Search stations"
                placeholder="Find station"
              />
            </fieldset>
            <div class="pump-display">
              <p id="pump-preset"></p>
              <div class="meter">
                <span id="meter-amount"></span>
                <span id="meter-volume"></span>
              </div>
              <progress id="meter-progress" aria-label="Fill progress" value="0"></progress>
            </div>
            <form id="code-form">
              <fieldset id="code-fields" class="stack">
                <div class="row">
                  <input
                    id="code-input"
                    class="code-input"
                    aria-label="Reservation number"
                    placeholder="6-digit number"
                    inputmode="numeric"
                    autocomplete="off"
                    required
                  />
                  <button id="use-code" class="button" type="button" hidden></button>
                </div>
                <div id="keypad" class="keypad">
                  <button class="button" type="button" value="1">1</button>
                  <button class="button" type="button" value="2">2</button>
                  <button class="button" type="button" value="3">3</button>
                  <button class="button" type="button" value="4">4</button>
                  <button class="button" type="button" value="5">5</button>
                  <button class="button" type="button" value="6">6</button>
                  <button class="button" type="button" value="7">7</button>
                  <button class="button" type="button" value="8">8</button>
                  <button class="button" type="button" value="9">9</button>
                  <button class="button" type="reset">Clear</button>
                  <button class="button" type="button" value="0">0</button>
                  <button class="button primary" type="submit">Enter</button>
                </div>
              </fieldset>
            </form>
            <div class="row equal">
              <button id="start-fueling" class="button primary" disabled>Start fill</button>
              <button id="stop-fueling" class="button" disabled>Stop early</button>
            </div>
            <output id="pump-status" class="status" aria-label="Pump status"></output>
          </section>

          <section class="card stack" aria-labelledby="scanner-heading">
            <h2 id="scanner-heading">Scanner</h2>
            <form class="row">
              <input
                id="voucher-input"
                aria-label="Wash voucher code"
                placeholder="Wash voucher code"
                autocomplete="off"
                required
              />
              <button class="button">Scan voucher</button>
            </form>
            <form class="row">
              <input
                id="card-input"
                aria-label="Membership card barcode"
                placeholder="Membership card barcode"
                autocomplete="off"
                required
              />
              <button class="button">Scan card</button>
            </form>
            <output id="scanner-status" class="status" aria-label="Scanner status"></output>
          </section>
        </div>

        <div class="stack">
          <section class="card stack" aria-labelledby="sms-heading">
            <h2 id="sms-heading">SMS inbox</h2>
            <p id="sms-empty" class="muted">No messages yet. Verification codes arrive here.</p>
            <ul id="sms-list" class="sms-list stack" tabindex="0" hidden></ul>
          </section>

          <section class="card stack" aria-labelledby="clock-heading">
            <div class="row">
              <h2 id="clock-heading">Clock</h2>
              <time id="clock-time" class="muted"></time>
            </div>
            <fieldset id="clock-controls" class="chips">
              <button class="button" value="300" aria-label="Advance 5 min">+5 min</button>
              <button class="button" value="1860" aria-label="Advance 31 min">+31 min</button>
              <button class="button" value="86400" aria-label="Advance 1 day">+1 day</button>
              <button class="button" value="2592000" aria-label="Advance 30 days">+30 days</button>
              <button class="button" value="31622400" aria-label="Advance 366 days">
                +366 days
              </button>
              <button id="run-jobs" class="button">Run jobs</button>
            </fieldset>
            <output id="clock-status" class="status" aria-label="Clock status"></output>
          </section>

          <form id="switches" class="card stack" aria-labelledby="switches-heading">
            <h2 id="switches-heading">Phone</h2>
            <label class="row">
              Offline <input name="isOffline" type="checkbox" role="switch" />
            </label>
            <label class="row">
              Location denied <input name="isLocationDenied" type="checkbox" role="switch" />
            </label>
            <label class="row">
              Map failure <input name="isMapFailing" type="checkbox" role="switch" />
            </label>
            <div class="row equal">
              <label for="billing-outcome">Billing outcome</label>
              <select id="billing-outcome" name="billingOutcome">
                <option value="purchased">Purchased</option>
                <option value="failed">Failed</option>
                <option value="cancelled">Cancelled</option>
                <option value="unavailable">Store unavailable</option>
              </select>
            </div>
          </form>

          <section class="card stack" aria-labelledby="cards-heading">
            <h2 id="cards-heading">Test cards</h2>
            <table id="membership-cards">
              <caption class="muted">
                Membership cards, for Register card
              </caption>
            </table>
            <table id="payment-cards">
              <caption class="muted">
                Payment cards, with any future expiry
              </caption>
            </table>
          </section>
        </div>
      </div>
    </main>
  </body>
</html>
