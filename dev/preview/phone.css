:root {
  --preview-font: Inter_400Regular, system-ui, sans-serif;
  --inset-top: 54px;
  --inset-bottom: 28px;
  --system-text: #111827;
  --system-surface: #fff;
  --system-tint: #1d4ed8;
}
@media (prefers-color-scheme: dark) {
  :root {
    --system-text: #f9fafb;
    --system-surface: #2b3648;
    --system-tint: #93c5fd;
  }
}

/* A page cannot set env(safe-area-inset-*), so override the padding of elements that use it. */
[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* Phones draw no scroll bars, and no focus ring on text fields. */
* {
  scrollbar-width: none;
}
#root :is(input, textarea) {
  outline: none;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  display: grid;
  grid-template: var(--inset-top) / 1fr auto 1fr;
  place-items: center;
  pointer-events: none;
}
/* Black or white, whichever contrasts with the app underneath. */
.system-clock,
.system-indicators,
.system-home-indicator {
  backdrop-filter: grayscale(1) brightness(0.8) contrast(50) invert(1);
}
.system-clock,
.system-indicators {
  width: 74px;
  height: 16px;
  mask: center / contain no-repeat;
}
.system-island {
  width: 118px;
  height: 34px;
  border-radius: 17px;
  background: #000;
}
.system-home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}

/* A small phone with a home button. */
@media (max-height: 670px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
  .system-island,
  .system-home-indicator {
    height: 0;
  }
  .system-clock,
  .system-indicators {
    width: 58px;
  }
}

.system-notification {
  position: fixed;
  inset: calc(var(--inset-top) + 4px) 8px auto;
  z-index: 100001;
  display: grid;
  gap: 2px;
  min-height: 56px;
  padding: 14px 16px;
  border: 0;
  border-radius: 22px;
  background: var(--system-surface);
  box-shadow: 0 8px 32px #11182755;
  color: var(--system-text);
  font: 14px/19px var(--preview-font);
  text-align: left;
  cursor: pointer;
  animation: show-notification 6s both;
}
@keyframes show-notification {
  0%,
  100% {
    translate: 0 -220%;
  }
  5%,
  95% {
    translate: 0;
  }
}

.preview-apple-button {
  width: 100%;
  border: 0;
  font:
    17px Inter_600SemiBold,
    var(--preview-font);
  cursor: pointer;
}
.preview-document {
  position: absolute;
  box-sizing: border-box;
  border: 0;
  background: #fff;
  transform-origin: 0 0;
}

.preview-picker {
  width: 280px;
  box-sizing: border-box;
  padding: 20px 20px 8px;
  border: 0;
  border-radius: 20px;
  background: var(--system-surface);
  color: var(--system-text);
  color-scheme: light dark;
  font:
    17px Inter_600SemiBold,
    var(--preview-font);
}
.preview-picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
.preview-picker :is(label, input) {
  grid-column: span 2;
}
.preview-picker :is(input, button) {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  font: inherit;
}
.preview-picker input {
  background: #8882;
}
.preview-picker button {
  background: none;
  color: var(--system-tint);
  cursor: pointer;
}
