:root {
  color-scheme: light dark;
  --paper: #faf5e9;
  --sheet: #fffefb;
  --ink: #23211c;
  --pencil: #5c574b;
  --rule: #d9d0b9;
  --pen: #1f3f94;
  --on-pen: #fffefb;
  --margin: #d98a7e;
  --red: #a3231a;
  --green: #22633a;
  --marker: #fbeab0;
  --pressed: rgb(31 63 148 / 12%);

  --serif: Charter, 'Iowan Old Style', 'Noto Serif', Georgia, 'Noto Naskh Arabic', serif;
  --sans: system-ui, -apple-system, Roboto, 'Noto Sans', 'Noto Sans Arabic', sans-serif;
  --target: 48px;
  --corner: 4px;
  --button-corner: var(--corner);
  --gutter: 16px;
  --inset: 14px;
  --column: 680px;

  --ion-font-family: var(--sans);
  --ion-background-color: var(--paper);
  --ion-text-color: var(--ink);
  --ion-color-primary: var(--pen);
  --ion-color-primary-rgb: 31, 63, 148;
  --ion-color-primary-contrast: var(--on-pen);
  --ion-color-danger: var(--red);
  --ion-text-color-rgb: 35, 33, 28;
  --ion-background-color-rgb: 250, 245, 233;

  font-size: calc(100% * var(--text-scale, 1) * var(--system-text-scale, 1));
}

@media (prefers-color-scheme: dark) {
  :root {
    --paper: #1c1b19;
    --sheet: #272521;
    --ink: #f0eadb;
    --pencil: #b9b2a0;
    --rule: #403c34;
    --pen: #a9c1ff;
    --on-pen: #14203f;
    --margin: #7d4740;
    --red: #ffb0a6;
    --green: #93d6a8;
    --marker: #453b17;
    --pressed: rgb(169 193 255 / 16%);
    --ion-color-primary-rgb: 169, 193, 255;
    --ion-text-color-rgb: 240, 234, 219;
    --ion-background-color-rgb: 28, 27, 25;
  }
}

html.ios {
  --button-corner: 12px;
}

body {
  background: var(--paper);
  color: var(--ink);
  font: 1.0625rem/1.45 var(--sans);
  overflow-wrap: anywhere;
}

h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
fieldset {
  margin: 0;
}

h1,
h2 {
  font-family: var(--serif);
  font-weight: 700;
  line-height: 1.22;
  hyphens: auto;
  hyphenate-limit-chars: 14 4 4;
}

/* Arabic letters reach further up and down, and have no slanted form. */
[dir='rtl'] :is(h1, h2) {
  line-height: 1.4;
}

[dir='rtl'] * {
  font-style: normal !important;
}

h1 {
  font-size: min(1.5rem, 11vw);
  outline: none;
}

h2 {
  font-size: min(1.2rem, 10.5vw);
}

h3 {
  font-size: 1rem;
}

button,
input,
select,
textarea {
  font: inherit;
}

:focus-visible:not(h1) {
  outline: 3px solid var(--pen);
  outline-offset: 2px;
}

.reduce-motion * {
  transition: none !important;
}

@media (prefers-reduced-motion: reduce) {
  * {
    transition: none !important;
  }
}
