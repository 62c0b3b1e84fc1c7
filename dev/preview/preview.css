@font-face {
  font-family: Poppins-Regular;
  src: url('../../src/assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins-Medium;
  src: url('../../src/assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../src/assets/fonts/Poppins-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  /* As on a phone, only `selectable` text can be selected. */
  user-select: none;
}

/* A phone keeps the layout of a covered screen, which `display: none` would discard. */
#root [style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

* {
  scrollbar-width: none;
}

.preview-page {
  --accent: light-dark(#0d614e, #7fd1b9);
  --accent-tint: light-dark(#e8f3ef, #1b352d);
  --bezel: light-dark(#101815, #33423c);
  --border: light-dark(#d5dfdb, #2e3f39);
  --surface: light-dark(#fdfdfb, #14211d);
  --text-muted: light-dark(#5b6b7f, #9db0a9);

  display: flex;
  flex: 1;
  align-items: safe center;
  justify-content: safe center;
  gap: 56px;
  padding: 16px;
  overflow: auto;
  background: linear-gradient(
    light-dark(#d3e4dd, #08130f),
    light-dark(#f4e9d6, #1d1c14)
  );
  color: light-dark(#0f172a, #edf3f0);
  color-scheme: light dark;
  font:
    13px Poppins-Regular,
    sans-serif;
}

.phone {
  position: relative;
  flex: none;
  padding: 10px;
  border-radius: 34px;
  background: var(--bezel);
  box-shadow: 0 24px 60px #06201940;
}

.phone iframe {
  display: block;
  width: 390px;
  height: clamp(568px, 100vh - 52px, 844px);
  border: 0;
  border-radius: 24px;
}

/* From this height the frame is 800px tall, and PhoneInsetsProvider reports a notch. */
@media (min-height: 852px) {
  .phone {
    border-radius: 54px;
  }

  .phone iframe {
    border-radius: 44px;
  }

  .phone::before {
    position: absolute;
    top: 9px;
    left: 50%;
    width: 150px;
    height: 30px;
    border-radius: 0 0 20px 20px;
    background: var(--bezel);
    content: '';
    translate: -50%;
  }
}

.control-panel {
  display: grid;
  flex: none;
  gap: 16px;
  width: 340px;
  padding: 22px;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 12px 40px #0620191f;
}

.control-panel header {
  padding-left: 56px;
}

.control-panel header::before {
  float: left;
  width: 44px;
  height: 44px;
  margin-left: -56px;
  border-radius: 11px;
  background: url('../../ios/Sandhya/Images.xcassets/AppIcon.appiconset/icon-60@2x.png')
    center / cover;
  content: '';
}

.control-panel h1 {
  margin: 0;
  font:
    17px Poppins-SemiBold,
    sans-serif;
}

.control-panel :is(p, small) {
  display: block;
  margin: 0;
  color: var(--text-muted);
}

.control-panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 0;
  padding: 8px 0 0;
  border: 0;
  border-top: 1px solid var(--border);
}

.control-panel legend {
  padding: 0 10px 0 0;
  color: var(--accent);
  font-family: Poppins-SemiBold, sans-serif;
}

.control-panel label {
  display: grid;
  grid-template-columns: 1fr 216px;
  align-items: center;
  width: 100%;
}

.control-panel :is(select, input, button) {
  box-sizing: border-box;
  min-width: 0;
  height: 36px;
  padding: 0 8px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.control-panel button {
  flex: 1;
  border-color: transparent;
  background: var(--accent-tint);
  color: var(--accent);
  font-family: Poppins-Medium, sans-serif;
  cursor: pointer;
}

.control-panel :is(select, input, button):hover {
  border-color: var(--accent);
}

.control-panel button:active {
  opacity: 0.7;
}
