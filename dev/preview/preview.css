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
}

* {
  scrollbar-width: none;
}

.preview-page {
  display: flex;
  flex: 1;
  align-items: safe center;
  justify-content: center;
  gap: 48px;
  padding: 16px;
  overflow: auto;
  background: #dde3df;
  color: #0f172a;
  font:
    13px Poppins-Regular,
    sans-serif;
}

.phone {
  position: relative;
  flex: none;
  border: 10px solid #101815;
  border-radius: 54px;
}

.phone iframe {
  display: block;
  width: 390px;
  height: clamp(568px, 100vh - 52px, 844px);
  border: 0;
  border-radius: 43px;
  background: #fff;
}

.phone::before {
  position: absolute;
  top: -1px;
  left: 50%;
  width: 130px;
  height: 20px;
  border-radius: 0 0 16px 16px;
  background: #101815;
  content: '';
  translate: -50%;
}

.control-panel {
  display: grid;
  gap: 14px;
  width: 260px;
  padding: 20px;
  border-radius: 20px;
  background: #fff;
}

.control-panel h1 {
  margin: 0;
  font:
    17px Poppins-SemiBold,
    sans-serif;
}

.control-panel label {
  display: grid;
  gap: 4px;
}

.control-panel fieldset {
  display: flex;
  gap: 6px;
  margin: 0;
  padding: 4px 0 0;
  border: 0;
}

.control-panel :is(select, input, button) {
  flex: 1;
  padding: 8px 10px;
  border: 1px solid #cdd8d4;
  border-radius: 10px;
  background: #fdfdfb;
  color: inherit;
  font: inherit;
}

.control-panel button {
  background: #e8f3ef;
  color: #0d614e;
  cursor: pointer;
}
