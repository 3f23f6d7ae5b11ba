:root {
  --background: #f2f0ee;
  --surface: rgb(255 255 255 / 80%);
  --primary: #1f1c1b;
  --secondary: rgb(31 28 27 / 68%);
  --divider: rgb(0 0 0 / 10%);
  --success: #0f7a4a;
  --error: #c22f25;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1f1c1b;
    --surface: rgb(255 255 255 / 7%);
    --primary: #fff;
    --secondary: rgb(255 255 255 / 66%);
    --divider: rgb(255 255 255 / 12%);
    --success: #4ad295;
    --error: #ff7a70;
  }
}

* { box-sizing: border-box; }

body {
  max-width: 42rem;
  margin: 0 auto;
  padding: 24px 16px;
  background: var(--background);
  color: var(--primary);
  font: 1rem/1.55 Rubik, system-ui, sans-serif;
  overflow-wrap: anywhere;
}
body.narrow { max-width: 30rem; }

header { display: flex; align-items: center; gap: 8px; font-size: 1.125rem; font-weight: 600; fill: currentColor; }
footer { display: flex; flex-wrap: wrap; align-items: center; gap: 0 20px; margin-top: 48px; border-top: 1px solid var(--divider); color: var(--secondary); font-size: 0.875rem; }
footer > * { padding: 12px 0; }
footer > span { flex-basis: 100%; padding-bottom: 0; }

h1 { margin: 40px 0 8px; font-size: 1.75rem; font-weight: 600; line-height: 1.2; }
h2 { margin: 36px 0 4px; font-size: 1.125rem; font-weight: 600; }
p, ul { margin: 0 0 12px; color: var(--secondary); }
ul { padding-left: 20px; }
li + li { margin-top: 8px; }
strong, main a { color: var(--primary); font-weight: 500; }
a { color: inherit; text-underline-offset: 3px; }

.card { margin: 16px 0; padding: 16px; border-radius: 16px; background: var(--surface); }
dl.card { padding-block: 2px; }
dl > div { padding: 14px 0; }
dl > div + div { border-top: 1px solid var(--divider); }
dt { font-weight: 500; }
dd { margin: 2px 0 0; color: var(--secondary); font-size: 0.875rem; }
dd.retention { margin-top: 6px; color: var(--primary); font-size: 0.8125rem; }

label { display: block; margin-bottom: 8px; font-size: 0.875rem; font-weight: 500; }
input, button { width: 100%; min-height: 48px; padding: 0 14px; border-radius: 8px; font: inherit; }
input { border: 1px solid var(--secondary); background: transparent; color: inherit; }
input:focus-visible { outline: 2px solid var(--primary); outline-offset: -1px; }
input[aria-invalid] { border-color: var(--error); outline-color: var(--error); }
input#code { font-size: 1.375rem; letter-spacing: 0.3em; text-align: center; }
button { margin-top: 16px; border: 0; background: var(--primary); color: var(--background); font-weight: 500; cursor: pointer; }
button:active { transform: scale(0.98); }
button.destructive { background: var(--error); }
button.plain { margin-top: 4px; background: none; color: var(--primary); }
.error { margin: 8px 0 0; color: var(--error); font-size: 0.875rem; }
