<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Truepenny sandbox</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/sandbox/panel/panel.css" />
    <script type="module" src="/sandbox/panel/panel.js"></script>
  </head>
  <body>
    <main>
      <h1>Sandbox</h1>
      <p class="notice"><strong>Money and prices are simulated.</strong> <span id="mode"></span></p>

      <details open>
        <summary>Test logins</summary>
        <div id="logins" class="list" data-empty="Loading…"></div>
        <p class="detail">Password for each: <code id="password"></code></p>
      </details>

      <details open>
        <summary>Clock <span id="market-state" class="badge"></span></summary>
        <p id="time" class="title"></p>
        <div id="clock-moves" class="row"></div>
      </details>

      <details open>
        <summary>Prices</summary>
        <select id="symbol" aria-label="Asset"></select>
        <form id="quote-form" class="row">
          <label>Price in dollars <input name="price" inputmode="decimal" required /></label>
          <button>Set price</button>
        </form>
        <form id="split-form" class="row">
          <label
            >New shares for each old one <input name="ratio" inputmode="decimal" required
          /></label>
          <button>Split</button>
        </form>
      </details>

      <details open>
        <summary>Open orders</summary>
        <div
          id="orders"
          class="list"
          data-empty="Place a limit order in the app to fill it here."
        ></div>
      </details>

      <details open>
        <summary>Pending transfers</summary>
        <div
          id="transfers"
          class="list"
          data-empty="Deposit or withdraw in the app to see it here."
        ></div>
      </details>

      <details open>
        <summary>Mailbox</summary>
        <div id="mails" class="list" data-empty="Sign-in codes and other email arrive here."></div>
      </details>

      <details open>
        <summary>Broker partner</summary>
        <form id="behaviour">
          <label class="setting"
            >Partner is down <input type="checkbox" name="partnerDown"
          /></label>
          <label class="setting">Hold cancels <input type="checkbox" name="holdCancels" /></label>
          <label class="setting"
            >Confirm match terms <input type="checkbox" name="confirmMatchTerms"
          /></label>
          <label class="setting"
            >Identity checks
            <select name="kyc">
              <option value="approved">Approve</option>
              <option value="pending">Leave pending</option>
              <option value="rejected">Reject</option>
            </select>
          </label>
        </form>
        <p id="magic-inputs" class="detail">
          The SSN <code data-text="rejectedSsn"></code> is rejected, and
          <code data-text="pendingSsn"></code> stays pending. The bank account
          <code data-text="failedBankAccountNumber"></code> fails to link. <code>123456780</code> is
          a valid routing number.
        </p>
      </details>
      <p id="status" role="status"></p>
    </main>

    <template id="logins-item">
      <form class="card row">
        <div class="text">
          <p class="title" data-text="label"></p>
          <p class="detail" data-text="email"></p>
        </div>
        <button class="primary">Sign in</button>
        <a class="button" href="/ops" target="_blank">Open Ops</a>
      </form>
    </template>
    <template id="clock-moves-item"
      ><form class="grow"><button data-text="label"></button></form
    ></template>
    <template id="symbol-item"><option></option></template>
    <template id="orders-item">
      <form class="card">
        <p class="title" data-text="title"></p>
        <p class="detail" data-text="detail"></p>
        <div class="row">
          <label
            >Quantity <input name="quantity" inputmode="decimal" placeholder="All left"
          /></label>
          <label>Price <input name="price" inputmode="decimal" /></label>
          <button class="primary" value="fill">Fill</button>
          <button value="reject">Reject</button>
        </div>
      </form>
    </template>
    <template id="transfers-item">
      <form class="card row">
        <div class="text">
          <p class="title" data-text="title"></p>
          <p class="detail" data-text="detail"></p>
        </div>
        <button class="primary" value="complete">Complete</button>
        <button value="fail">Fail</button>
      </form>
    </template>
    <template id="mails-item">
      <article class="card">
        <p class="title" data-text="subject"></p>
        <p class="detail" data-text="detail"></p>
        <p class="mail-text" data-text="text"></p>
      </article>
    </template>
  </body>
</html>
