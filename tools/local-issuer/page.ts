const STYLE = `
  body { margin: 0; background: #0b1a1f; color: #fff; font: 16px/1.5 system-ui, sans-serif }
  main { max-width: 22rem; margin: 0 auto; padding: 3rem 1.25rem }
  p { color: #b4e4dd }
  [role=alert] { color: #fca5a5 }
  input, button { box-sizing: border-box; width: 100%; min-height: 3.5rem; border-radius: 14px; font: inherit }
  input { margin: .5rem 0 1rem; padding: 0 1rem; border: 1.5px solid #14b8a6; background: #0d2832; color: inherit }
  button { border: 0; background: #14b8a6; color: #0b1a1f; font-weight: 600; cursor: pointer }`;

/** The form posts to its own address, so the page quotes nothing from the request. */
export const signInPage = ({ refused }: { refused: boolean }): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Local sign-in</title>
<style>${STYLE}</style>
<main>
  <h1>Local sign-in</h1>
  <p>This page stands in for Google on this computer. Any address works, and always opens the same account.</p>
  <form method="post">
    <label for="email">E-mail address</label>
    <input id="email" name="email" type="email" autocomplete="email" required autofocus>
    ${refused ? '<p role="alert">That is not an e-mail address.</p>' : ''}
    <button>Sign in</button>
  </form>
</main>
</html>`;
