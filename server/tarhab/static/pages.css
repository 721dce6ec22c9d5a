/* The stylesheet of every public page. Logical properties mirror it for Arabic. */

@font-face { font-family: Plex; font-weight: 400; font-display: swap; src: url(fonts/IBMPlexSansArabic-Regular.woff2); }
@font-face { font-family: Plex; font-weight: 600; font-display: swap; src: url(fonts/IBMPlexSansArabic-SemiBold.woff2); }

:root {
  color-scheme: light dark;
  --background: #f0ebe6;
  --surface: #fcfaf7;
  --surface-variant: #e4ded6;
  --border: #ddd6cc;
  --input-border: #8f887d;
  --text: #17171c;
  --text-secondary: #5c5c66;
  --primary: #293856;
  --primary-text: #293856;
  --primary-container: #dee2ea;
  --brand: #293856;
  --on-brand: #f8fafc;
  --on-brand-secondary: #bfc8da;
  --on-brand-fill: rgb(255 255 255 / 14%);
  --accent: #e9c783;
  --success: #17693a;
  --success-container: #dceee0;
  --warning: #7a4f00;
  --warning-container: #fbebc4;
  --danger: #a8231c;
  --danger-container: #f9dedb;
  --info: #1f559a;
  --info-container: #dce8f7;
  --gutter: 20px;
  --content-width: 1040px;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #1b1a18;
    --surface: #292724;
    --surface-variant: #363430;
    --border: #3d3a36;
    --text: #f5f5f4;
    --text-secondary: #adaba6;
    --primary: #2d67e3;
    --primary-text: #9dbbff;
    --primary-container: #2b3550;
    --brand: #222e48;
    --success: #79d69b;
    --success-container: #1c3526;
    --warning: #f3c55b;
    --warning-container: #3d3114;
    --danger: #ff9c93;
    --danger-container: #44211e;
    --info: #93bdf7;
    --info-container: #1d2e47;
  }
}

/* Elements */

* { box-sizing: border-box; margin: 0; }
html { scroll-padding-block: 96px 120px; -webkit-text-size-adjust: 100%; }
body { background: var(--background); color: var(--text); font: 1rem/1.5 Plex, system-ui, sans-serif; overflow-wrap: anywhere; }
h1, h2, strong, legend { font-weight: 600; }
h1 { font-size: 1.625rem; line-height: 1.3; text-wrap: balance; }
h2, legend { font-size: 1.125rem; }
a { color: var(--primary-text); }
button, input, select { font: inherit; }
fieldset, legend { min-width: 0; padding: 0; border: 0; }
:focus-visible { outline: 2px solid var(--focus, var(--primary-text)); outline-offset: 2px; }

.icon { flex: none; width: 22px; height: 22px; fill: currentColor; }
.stack { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; align-content: start; }
.hint { color: var(--text-secondary); font-size: 0.8125rem; }
.user-text { white-space: pre-line; unicode-bidi: plaintext; }

/* Brand */

.arches { position: absolute; z-index: -1; inset-block-start: 8px; inset-inline-end: -40px; width: 320px; fill: none; stroke: var(--accent); stroke-width: 2; opacity: 0.14; }
.top-bar { --focus: var(--accent); display: flex; align-items: center; justify-content: space-between; gap: 16px; width: 100%; max-width: var(--content-width); margin-inline: auto; padding: 20px var(--gutter); }
.brand-mark { width: 44px; height: 44px; fill: var(--accent); }
.brand-mark :first-child { fill: none; stroke: var(--on-brand); stroke-width: 4; stroke-linecap: round; stroke-linejoin: round; }
.logo { display: grid; place-items: center; min-width: 48px; max-width: 160px; height: 48px; padding: 4px; border-radius: 12px; background: #fff; color: #293856; font-weight: 600; object-fit: contain; }
.pill { display: grid; place-items: center; min-height: 44px; padding-inline: 18px; border-radius: 22px; background: #47546e; color: var(--on-brand); font-size: 0.875rem; text-decoration: none; }
.page-footer { padding: 24px var(--gutter); color: var(--text-secondary); font-size: 0.8125rem; text-align: center; }

/* Buttons */

.button { display: flex; align-items: center; justify-content: center; gap: 8px; width: 100%; min-height: 50px; padding: 8px 20px; border: 0; border-radius: 14px; background: var(--primary); color: var(--on-brand); font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
.button.accent { background: var(--accent); color: #1b2438; }
.button.on-brand { background: var(--on-brand-fill); }
.button.outlined { border: 1px solid var(--input-border); background: none; color: var(--text); }
.button.danger { background: #a8231c; }
.button:disabled { background: var(--surface-variant); color: var(--text-secondary); cursor: not-allowed; }
:is(.button, .pill):not(:disabled):hover { filter: brightness(1.1); }
:is(.button, .pill):not(:disabled):active { filter: brightness(0.9); }

/* Notices and badges */

.success { --tone: var(--success); --tone-container: var(--success-container); }
.warning { --tone: var(--warning); --tone-container: var(--warning-container); }
.danger { --tone: var(--danger); --tone-container: var(--danger-container); }
.info { --tone: var(--info); --tone-container: var(--info-container); }
.neutral { --tone: var(--text-secondary); --tone-container: var(--surface-variant); }
.notice { display: flex; gap: 12px; padding: 14px 16px; border-radius: 14px; background: var(--tone-container); color: var(--tone); }
.notice > div { flex: 1; }
.notice .icon { margin-block-start: 1px; }
.notice p { font-size: 0.9375rem; }
.badge { display: inline-flex; flex: none; align-items: center; gap: 6px; padding: 3px 10px; border-radius: 14px; background: var(--tone-container); color: var(--tone); font-size: 0.8125rem; }
.badge::before { content: ''; width: 7px; height: 7px; border-radius: 50%; background: currentColor; }
.message { display: grid; justify-items: center; gap: 16px; padding-block: 12px; color: var(--text-secondary); text-align: center; }
.arch-icon { display: grid; place-items: center; width: 88px; height: 100px; padding-block-start: 22px; background: var(--primary-container); color: var(--primary-text); clip-path: path('M0 100V52C0 28 18 10 44 0c26 10 44 28 44 52v48z'); }
.arch-icon .icon { width: 36px; height: 36px; }
.fact { display: flex; align-items: center; gap: 12px; }
.fact p { display: grid; justify-items: start; line-height: 1.4; }
.fact p span { color: var(--text-secondary); font-size: 0.875rem; }
.icon-tile { display: grid; flex: none; place-items: center; width: 44px; height: 44px; border-radius: 12px; background: var(--primary-container); color: var(--primary-text); }

/* Form controls */

.field { display: grid; grid-template-columns: minmax(0, 1fr); gap: 6px; }
.field > label[for] { font-size: 0.875rem; font-weight: 600; }
.optional { color: var(--text-secondary); font-weight: 400; }
.field > input, .select select { width: 100%; min-height: 50px; padding: 8px 14px; border: 1px solid var(--input-border); border-radius: 12px; background: var(--surface); color: inherit; }
.field > input:focus-visible, .select select:focus-visible { outline-offset: -1px; }
.field [aria-invalid] { --focus: var(--danger); border-color: var(--danger); }
input:is([type='email'], [type='tel']) { direction: ltr; }
[dir='rtl'] input:is([type='email'], [type='tel']) { text-align: right; }
.field-error { display: flex; gap: 6px; color: var(--danger); font-size: 0.875rem; }
.field-error .icon { width: 18px; height: 21px; }
.select { position: relative; }
.select select { padding-inline-end: 44px; appearance: none; }
.select .icon { position: absolute; inset-block-start: 14px; inset-inline-end: 12px; pointer-events: none; }
.checkbox { display: flex; align-items: center; gap: 12px; min-height: 44px; cursor: pointer; }
input:is([type='checkbox'], [type='radio']) { flex: none; width: 22px; height: 22px; accent-color: var(--primary); }
.options { display: grid; grid-template-columns: minmax(0, 1fr); gap: 10px; margin-block-start: 10px; }
.option { display: flex; align-items: center; gap: 12px; min-height: 58px; padding: 10px 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
.option-text { display: grid; flex: 1; justify-items: start; }
.option-value { display: grid; flex: none; justify-items: end; }
label.option:has(:enabled) { cursor: pointer; }
label.option:has(:enabled):hover { border-color: var(--input-border); }
label.option:has(:enabled:checked) { border-color: var(--primary-text); box-shadow: inset 0 0 0 1px var(--primary-text); }
.option.unavailable strong { color: var(--text-secondary); font-weight: 400; }

/* Event page */

.preview-bar { padding: 10px var(--gutter); background: var(--accent); color: #1b2438; font-size: 0.875rem; text-align: center; }
.hero { position: relative; isolation: isolate; display: flex; flex-direction: column; justify-content: space-between; min-height: 300px; overflow: hidden; background: var(--brand); color: var(--on-brand); }
.hero .cover, .hero.has-cover::after { position: absolute; z-index: -1; inset: 0; width: 100%; height: 100%; object-fit: cover; }
.hero.has-cover { min-height: 360px; }
.hero.has-cover::after { content: ''; background: linear-gradient(rgb(20 28 45 / 10%) 20%, rgb(20 28 45 / 62%) 55%, rgb(20 28 45 / 90%)); }
.hero-text { width: 100%; max-width: var(--content-width); margin-inline: auto; padding: 24px var(--gutter) 48px; }
.hero h1 { font-size: 2.125rem; line-height: 1.25; }
.hero p { margin-block-start: 6px; color: var(--on-brand-secondary); font-size: 0.9375rem; }
.hero.has-cover p { color: var(--on-brand); }
.event { position: relative; display: grid; grid-template-columns: minmax(0, 1fr); gap: 24px; margin-block-start: -24px; padding: 24px var(--gutter) 0; border-radius: 24px 24px 0 0; background: var(--background); }
.about { display: grid; gap: 6px; margin-block-start: 8px; }
.about p { color: var(--text-secondary); }
/* Shows the payment note only while a priced ticket is selected. */
fieldset:not(:has(.priced :checked)) .payment-note { display: none; }
.submit-bar { position: sticky; inset-block-end: 0; margin-inline: calc(-1 * var(--gutter)); padding: 12px var(--gutter) max(12px, env(safe-area-inset-bottom)); border-block: 1px solid var(--border); background: var(--surface); }
.registration form { display: flex; flex-direction: column; gap: 16px; }

@media (min-width: 600px) and (max-width: 899px) {
  .event-page { --gutter: calc(50vw - 280px); }
}

@media (min-width: 900px) {
  .hero, .hero.has-cover { min-height: 400px; }
  .hero .arches { inset-inline-end: calc(50% - 560px); width: 520px; }
  .hero-text { padding-block-end: 40px; padding-inline-end: 500px; }
  .hero h1 { font-size: 3rem; line-height: 1.2; }
  .hero p { font-size: 1.0625rem; }
  .event { grid-template-columns: minmax(0, 1fr) 420px; gap: 60px; align-items: start; max-width: var(--content-width); margin: 0 auto; padding-block-start: 0; background: none; }
  .details { position: sticky; inset-block-start: 0; padding-block-start: 40px; }
  .about { margin-block-start: 12px; padding-block-start: 24px; border-block-start: 1px solid var(--border); }
  .about p { font-size: 1.0625rem; line-height: 1.65; }
  .registration { margin-block-start: -160px; padding: 28px; border: 1px solid var(--border); border-radius: 24px; background: var(--surface); box-shadow: 0 16px 48px rgb(20 28 45 / 14%); }
  .submit-bar { position: static; margin: 0; padding: 0; border: 0; }
}

/* Quotation page */

.quotation-page .hero { min-height: 240px; }
.priced-lines { padding: 0 16px 14px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
.priced-lines ul { margin-block-end: 10px; padding: 0; list-style: none; }
.priced-lines :is(li, dl div) { display: flex; align-items: baseline; justify-content: space-between; gap: 16px; }
.priced-lines li { padding-block: 14px; border-block-end: 1px solid var(--border); }
.priced-lines li p { display: grid; justify-items: start; }
.priced-lines dl div { padding-block: 4px; }
.priced-lines dt { color: var(--text-secondary); }
.priced-lines .total > * { color: var(--text); font-size: 1.125rem; font-weight: 600; }
.amount { flex: none; white-space: nowrap; }
.terms { display: grid; gap: 6px; }
.terms p { color: var(--text-secondary); }
.field > textarea { width: 100%; padding: 12px 14px; border: 1px solid var(--input-border); border-radius: 12px; background: var(--surface); color: inherit; font: inherit; resize: vertical; }
.decline summary { padding-block: 12px; color: var(--primary-text); text-align: center; text-decoration: underline; text-underline-offset: 3px; list-style: none; cursor: pointer; }
.decline summary::-webkit-details-marker { display: none; }

/* Ticket and other short pages */

.brand-page { position: relative; isolation: isolate; display: flex; flex-direction: column; min-height: 100vh; background: var(--brand); }
.brand-page .top-bar { padding-block-end: 0; }
.brand-page .page-footer { margin-block-start: auto; color: var(--on-brand-secondary); }
.brand-page .arches { inset-inline-end: 0; max-width: 100%; mask-image: linear-gradient(#000 40%, transparent); }
html:has(.brand-page) { background: var(--brand); }
.narrow { --focus: var(--accent); display: grid; grid-template-columns: minmax(0, 1fr); gap: 14px; width: 100%; max-width: 440px; margin-inline: auto; padding-inline: var(--gutter); }
.page-heading { padding-block: 8px 4px; color: var(--on-brand); text-align: center; }
.page-heading p { color: var(--on-brand-secondary); }
.card { --focus: var(--primary-text); display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; padding: 22px; border-radius: 24px; background: var(--surface); }
.card h2 { font-size: 1.25rem; line-height: 1.4; }
.card-heading p { color: var(--text-secondary); font-size: 0.9375rem; }
.qr-code { justify-self: center; width: 100%; max-width: 260px; height: auto; border-radius: 12px; image-rendering: pixelated; }
.stub { position: relative; display: grid; grid-template-columns: auto auto; gap: 16px; margin-inline: -22px; padding: 18px 22px 0; border-block-start: 2px dashed var(--border); }
.stub::before, .stub::after { content: ''; position: absolute; inset-block-start: -11px; width: 20px; height: 20px; border-radius: 50%; background: var(--brand); }
.stub::before { inset-inline-start: -10px; }
.stub::after { inset-inline-end: -10px; }
.stub dt { color: var(--text-secondary); font-size: 0.8125rem; }
.stub dd { font-size: 1.0625rem; font-weight: 600; }
.companion { text-align: center; }
.companion .qr-code { max-width: 200px; }
.invitation { display: grid; justify-items: center; gap: 2px; padding-block: 4px 6px; text-align: center; }
.invitation .brand-mark { width: 56px; height: 56px; margin-block-end: 10px; }
.invitation .brand-mark :first-child { stroke: var(--primary-text); stroke-width: 3; }
.invitation .invitee { font-size: 1.125rem; font-weight: 600; }
.invitation h2 { color: var(--primary-text); font-size: 1.75rem; line-height: 1.3; text-wrap: balance; }
.invitation h2::before { content: ''; display: block; width: 48px; height: 2px; margin: 14px auto; background: var(--accent); }
.invitation .user-text { margin-block-start: 8px; color: var(--text-secondary); }
.stub.rsvp { grid-template-columns: minmax(0, 1fr); margin-block-start: 4px; padding-block-start: 22px; }
.rsvp fieldset { gap: 12px; }
.rsvp .answers { display: grid; gap: 10px; }
.rsvp [tabindex] { outline: none; }
.page-links { display: flex; flex-wrap: wrap; justify-content: center; column-gap: 24px; }
.page-links a { padding-block: 12px; color: var(--on-brand-secondary); font-size: 0.875rem; text-underline-offset: 3px; }

@media (min-width: 900px) {
  .brand-page .arches { position: fixed; inset-block-start: 24px; inset-inline-end: calc(50% - 440px); width: 880px; stroke-width: 0.8; }
}

@media print {
  html:has(.brand-page), .brand-page { background: none; }
  .arches, .top-bar, .page-heading, .button, .page-links, .page-footer, .stub::before, .stub::after { display: none; }
  .card { border: 1px solid var(--input-border); }
}
