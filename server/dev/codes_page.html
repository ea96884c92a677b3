<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Sample codes · Tikra</title>
    <style>
      body { margin: 0; background: #f2f2f7; color: #1c1917; font: 500 15px/21px system-ui, sans-serif; }
      main { max-width: 1180px; margin: auto; padding: 40px 20px; }
      h1 { margin: 0; font-size: 28px; line-height: 34px; font-weight: 800; }
      h2 { margin: 0; font-size: 16px; }
      p { margin: 4px 0 0; color: #6b645f; }
      ul { display: grid; grid-template-columns: repeat(auto-fill, minmax(420px, 1fr)); gap: 48px; margin: 32px 0 0; padding: 0; list-style: none; }
      li { padding: 20px; border-radius: 22px; background: #fff; text-align: center; }
      img { width: 100%; height: 203px; margin: 12px 0 4px; object-fit: none; }
      code { color: #1c1917; font-weight: 700; }
    </style>
  </head>
  <body>
    <main>
      <h1>Sample codes</h1>
      <p>Point the app at one of these. <code>npm run dev:reset</code> restores their balances.</p>
      <ul>
        {% for sample, image_url in samples %}
        <li>
          <h2>{{ sample.description }}</h2>
          <img src="{{ image_url }}" alt="{{ sample.barcode_format }} {{ sample.code }}">
          <p>{{ sample.barcode_format }} · <code>{{ sample.code }}</code></p>
        </li>
        {% endfor %}
      </ul>
    </main>
  </body>
</html>
