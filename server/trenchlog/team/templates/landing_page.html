<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{{ get_text("page_heading") }} · Trenchlog</title>
    <style>
      :root { color-scheme: light dark; --bar: #0b6bb3; --accent: #0b6bb3; --background: #fff; --surface: #eaf3fa; --text: #10212e; --secondary: #526472; }
      @media (prefers-color-scheme: dark) {
        :root { --bar: #0a4673; --accent: #6dbdf5; --background: #0b1116; --surface: #16232e; --text: #eef4f8; --secondary: #9db0bf; }
      }
      body { margin: 0; background: var(--background); color: var(--text); font: 16px/1.4 system-ui, sans-serif; }
      header { padding: 40px 16px 32px; background: var(--bar); color: #fff; font-size: 28px; font-weight: 800; text-align: center; }
      svg { display: block; margin: 0 auto 8px; }
      main { max-width: 440px; margin: 0 auto; padding: 24px 16px; }
      h1 { margin: 0; font-size: 24px; }
      h2 { margin: 0; color: var(--accent); font-size: 14px; }
      p { margin: 8px 0 0; color: var(--secondary); }
      a { display: block; margin: 20px 0 24px; padding: 16px; border-radius: 12px; background: #0b6bb3; color: #fff; font-size: 17px; font-weight: 700; text-align: center; text-decoration: none; }
      section { padding: 16px; border-radius: 12px; background: var(--surface); }
      ol { margin: 0; padding-left: 20px; }
      li { margin-top: 8px; }
    </style>
  </head>
  <body>
    <header>
      <svg width="92" height="58" viewBox="0 0 92 58" aria-hidden="true">
        <g fill="#ffc53d">
          <rect x="25" width="7" height="12" rx="3"/><rect x="60" width="7" height="12" rx="3"/>
          <rect x="19" y="8" width="54" height="9" rx="4"/><rect x="19" y="48" width="54" height="9" rx="4"/>
        </g>
        <g fill="#fff">
          <rect y="20" width="44" height="25" rx="3"/><rect x="48" y="20" width="44" height="25" rx="3"/>
        </g>
      </svg>
      Trenchlog
    </header>
    <main>
      <h1>{{ get_text("page_heading") }}</h1>
      <p>{{ get_text("page_intro") }}</p>
      <a href="{{ app_url }}">{{ get_text("page_link") }}</a>
      <section>
        <h2>{{ get_text("page_help_heading") }}</h2>
        <ol>
          <li>{{ get_text("page_help_install") }}</li>
          <li>{{ get_text("page_help_sign_in") }}</li>
          <li>{{ get_text("page_help_accept") }}</li>
        </ol>
      </section>
    </main>
  </body>
</html>
