<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Join your choir on Dohray</title>
    <style>
      body {
        display: grid;
        place-items: center;
        min-height: 100vh;
        margin: 0;
        background: linear-gradient(#644222, #12100d 45%);
        color: #f7f1e4;
        font: 1.0625rem/1.5 system-ui, sans-serif;
        text-align: center;
      }
      main {
        max-width: 22rem;
        padding: 1.5rem;
      }
      h1 {
        font-size: 1.75rem;
        line-height: 1.2;
      }
      p {
        color: #b9ae9b;
      }
      strong {
        display: block;
        margin: 1.5rem 0;
        font-size: 2rem;
        letter-spacing: 0.1em;
      }
      a {
        display: block;
        padding: 0.875rem;
        border-radius: 1rem;
        background: #f7b23b;
        color: #1f1405;
        font-weight: 700;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Your choir is on Dohray</h1>
      <p>Join to read its music in solfa and learn your part.</p>
      <strong>{{slice . 0 4}} {{slice . 4}}</strong>
      <a href="dohray://join/{{.}}">Open Dohray</a>
      <p>
        No app yet? Install Dohray, open the Choir tab and enter the code above.
      </p>
    </main>
  </body>
</html>
