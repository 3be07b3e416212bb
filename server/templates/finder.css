:root {
  color-scheme: light dark;
  --page: #f9fafb;
  --card: #fff;
  --fill: #f3f4f6;
  --border: #e5e7eb;
  --outline: #d1d5db;
  --input: #868f9d;
  --text: #111827;
  --secondary: #4b5563;
  --primary: #2563eb;
  --link: #1d4ed8;
  --tint: #eff6ff;
  --error: #b91c1c;
  --success: #166534;
  --success-fill: #dcfce7;
  --tile-base: #fff;
  --tile-share: 14%;
  --white-tile: #cbd5e1;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #111827;
    --card: #1f2937;
    --fill: #374151;
    --border: #374151;
    --outline: #4b5563;
    --text: #f9fafb;
    --secondary: #d1d5db;
    --link: #93c5fd;
    --tint: #172a52;
    --error: #fca5a5;
    --success: #86efac;
    --success-fill: #14412b;
    --tile-base: #111827;
    --tile-share: 20%;
    --white-tile: #3f4551;
  }
  .tile.black {
    background: #aab3c0;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden],
#messages:empty {
  display: none !important;
}
body {
  max-width: 30rem;
  margin: auto;
  padding: 4px 16px 24px;
  background: var(--page);
  color: var(--text);
  font: 1rem/1.375 system-ui, sans-serif;
  overflow-wrap: anywhere;
}
body:lang(ja) {
  word-break: auto-phrase;
}
body:lang(ko) {
  word-break: keep-all;
}
main,
form,
#messages {
  display: grid;
  gap: 12px;
}
h1 {
  font-size: min(1.75rem, 1rem + 2.5vw);
  line-height: 1.15;
}
h1:lang(de) {
  hyphens: auto;
}
h1,
.item p,
.hint {
  text-wrap: balance;
}
h2 {
  font-size: 1.0625rem;
}
a,
summary {
  color: var(--link);
}
:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}
.visually-hidden {
  position: absolute;
  clip-path: inset(50%);
}
.icon {
  flex: none;
  width: 18px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 2px 6px #1118270a;
}

header,
.brand,
summary,
nav a,
.lost-banner,
.item,
.note,
.button,
fieldset span {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
}
header {
  position: relative;
  justify-content: space-between;
  margin-bottom: 4px;
}
.brand {
  gap: 2px;
  font-size: 1.125rem;
  font-weight: 700;
}
.brand svg {
  display: block;
  width: 30px;
}
summary {
  font-size: 0.875rem;
  text-decoration: underline;
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
nav.card {
  position: absolute;
  inset-inline-end: 0;
  z-index: 1;
  display: grid;
  grid-template-columns: 1fr 1fr;
  padding: 8px;
  box-shadow: 0 4px 12px #1118271f;
}
nav a {
  padding: 0 16px;
  border-radius: 10px;
  color: inherit;
  text-decoration: none;
}

.button {
  justify-content: center;
  width: 100%;
  min-height: 52px;
  padding: 4px 8px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: var(--primary);
  color: #fff;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:active,
fieldset label:active {
  opacity: 0.75;
}
.tinted,
.badge,
[aria-current][lang] {
  min-height: 44px;
  background: var(--tint);
  color: var(--link);
}
.outlined {
  min-height: 48px;
  border-color: var(--outline);
  background: var(--card);
  color: var(--link);
}

.lost-banner {
  padding: 8px 12px;
  background: #dc2626;
  color: #fff;
  font-size: 0.875rem;
  font-weight: 700;
}
.item {
  gap: 12px;
  padding: 12px;
}
.item p {
  margin-top: 6px;
  color: var(--secondary);
  font-size: 0.875rem;
}
.tile {
  flex: none;
  width: min(104px, 24vw);
  padding: 9px;
  border-radius: 16px;
  color: #8b95a5;
  background: var(--fill);
  background: color-mix(in srgb, currentColor var(--tile-share), var(--tile-base));
}
.tile svg {
  display: block;
}
.black {
  color: #272d38;
}
.white {
  color: #f8fafc;
  background: var(--white-tile);
}
.beige {
  color: #d2b48c;
}
.brown {
  color: #92603a;
}
.red {
  color: #d1453b;
}
.orange {
  color: #f0802b;
}
.yellow {
  color: #f2b71f;
}
.green {
  color: #1f9d6b;
}
.blue {
  color: #3577e8;
}
.purple {
  color: #8659dd;
}
.pink {
  color: #ec6fa9;
}
.contact-buttons,
.contacts {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px;
  padding: 0 12px;
}
.contact-buttons a {
  flex: 1;
  gap: 6px;
  white-space: nowrap;
}
.contacts {
  gap: 0 16px;
  margin: 8px 0 12px;
}
.contacts,
.hint,
small {
  color: var(--secondary);
  font-size: 0.8125rem;
}

fieldset {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  padding: 0;
  border: 0;
}
legend {
  padding: 8px 0;
}
fieldset label,
.field {
  position: relative;
  display: grid;
}
fieldset input {
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
fieldset span {
  justify-content: center;
  gap: 6px;
  padding: 4px 10px;
  border: 1px solid var(--outline);
  border-radius: 22px;
  background: var(--card);
  font-size: 0.875rem;
  line-height: 1.2;
  text-align: center;
}
:checked + span {
  border-color: var(--link);
  background: var(--tint);
  color: var(--link);
  font-weight: 600;
}
:checked + span::before {
  content: '';
  flex: none;
  width: 11px;
  height: 6px;
  border: solid;
  border-width: 0 0 2px 2px;
  transform: translateY(-2px) rotate(-45deg);
}
:focus-visible + span {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}
textarea,
#code {
  width: 100%;
  padding: 12px;
  border: 1px solid var(--input);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: inherit;
  outline-offset: -1px;
  resize: none;
}
textarea {
  max-height: 50vh;
  min-height: 88px;
  padding-bottom: 28px;
  field-sizing: content;
}
::placeholder {
  color: var(--secondary);
  opacity: 0.85;
}
#character-count {
  position: absolute;
  inset-inline-end: 12px;
  bottom: 6px;
  background: var(--card);
}
.error,
:invalid + #character-count {
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 600;
}
textarea:invalid,
#code[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}
.hint {
  margin-top: 6px;
  text-align: center;
}
.hint a {
  display: block;
  margin: -6px 0 -10px;
  padding: 14px;
}
.hint[data-state] {
  color: var(--text);
  font-weight: 600;
}
.hint[data-state='shared'] {
  color: var(--success);
}

#messages {
  margin-top: 8px;
}
.message {
  display: grid;
  gap: 4px;
  justify-items: start;
  padding-inline: 0 15%;
}
.bubble {
  padding: 10px 14px;
  border: 1px solid var(--border);
  border-radius: 20px;
  border-end-start-radius: 6px;
  background: var(--card);
  white-space: pre-wrap;
}
.finder {
  justify-items: end;
  padding-inline: 15% 0;
}
.finder .bubble {
  border-color: transparent;
  border-radius: 20px;
  border-end-end-radius: 6px;
  background: var(--primary);
  color: #fff;
}
.note {
  padding: 12px;
  border-radius: 12px;
  outline: 0;
  background: var(--fill);
  font-size: 0.875rem;
  font-weight: 600;
}
.confirmation {
  background: var(--success-fill);
  color: var(--success);
}
/* The owner's reply supersedes the confirmation. */
#messages:has(.owner:last-child) + .confirmation {
  display: none;
}

.notice {
  display: grid;
  gap: 12px;
  justify-items: center;
  padding: 32px 8px 12px;
  text-align: center;
}
.notice p {
  color: var(--secondary);
}
.tiles {
  display: flex;
  gap: 12px;
  margin-bottom: 12px;
}
.badge {
  display: flex;
  padding: 20px;
  border-radius: 50%;
}
.badge .icon {
  width: 32px;
}
.code-form {
  padding: 16px;
  font-weight: 600;
}
#code {
  font-size: 1.25rem;
  letter-spacing: 1px;
  text-align: center;
  text-transform: uppercase;
}
