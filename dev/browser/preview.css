/* On a wide window, the body is the phone and the panel stands beside it. */
html {
  background: #2b2d38;
}

#panel {
  display: none;
}

@media (min-width: 800px) {
  html {
    align-items: center;
    display: flex;
    gap: 32px;
    justify-content: center;
    overflow: hidden;
  }

  html body {
    border-radius: 48px;
    box-shadow: 0 0 0 6px #000;
    height: min(852px, 100vh);
    /* Makes the body the containing block of sheets, which have a fixed position. */
    transform: translateZ(0);
    width: 393px;
  }

  #panel {
    color: #d5d7e3;
    color-scheme: dark;
    display: block;
    font: 13px/1.5 system-ui;
    max-height: min(852px, 100vh);
    overflow-y: auto;
    width: 320px;
  }
}

#panel fieldset {
  border: 1px solid #454858;
  border-radius: 8px;
  display: grid;
  gap: 6px;
  margin: 0 0 10px;
  min-width: 0;
}

#panel label {
  display: flex;
  justify-content: space-between;
}

#panel button + button {
  margin-left: 4px;
}

#panel pre {
  font-size: 11px;
  margin: 0;
  max-height: 160px;
  overflow: auto;
  white-space: pre-wrap;
}

/* The rules below make the browser's controls resemble the native ones that they stand in for. */
div:has(> div:nth-child(2) > h1[aria-level='1']) {
  padding-inline: 8px;
}

body textarea {
  field-sizing: content;
}

body :is(input, textarea) {
  outline: none;
}

[aria-modal='true'] > div {
  background: rgb(0 0 0 / 50%) !important;
  padding-top: 59px;
}

[aria-modal='true'] > div > div {
  border-radius: 24px 24px 0 0;
  box-shadow: 0 0 0 1px rgb(255 255 255 / 10%);
}

[aria-modal='true'] {
  background: none !important;
}

body :is(select, .date-picker) {
  background: light-dark(#eeeef3, #262a40);
  border: 0;
  border-radius: 8px;
  color: light-dark(#1e2761, #fff);
  font: 17px Inter_400Regular;
  padding: 7px 11px;
}

body select {
  appearance: none;
  padding: 12px;
  text-align: center;
}

div:has(> input[role='switch']) {
  height: 31px !important;
  width: 51px !important;

  & > div:first-child {
    border-radius: 16px !important;
    height: 100%;
  }

  & > div:nth-child(2) {
    background: #fff !important;
    height: 27px !important;
    left: 2px;
    margin: 0 !important;
    top: 2px;
    width: 27px !important;
  }

  &:has(:checked) > div:nth-child(2) {
    left: 22px;
  }
}

dialog {
  background: light-dark(#f2f2f2, #2c2c2e);
  border: 0;
  border-radius: 14px;
  font: 13px Inter_400Regular;
  padding: 0;
  text-align: center;
  width: 270px;

  @media (min-width: 800px) {
    translate: -176px;
  }

  &::backdrop {
    background: rgb(0 0 0 / 40%);
  }

  & h2 {
    font: 17px Inter_600SemiBold;
    margin: 20px 16px 4px;
  }

  & p {
    margin: 0 16px 20px;
  }

  & button {
    background: none;
    border: 0;
    border-top: 1px solid #8884;
    color: #0a84ff;
    font: 17px Inter_400Regular;
    height: 44px;
    outline: none;
    width: 50%;
  }

  & button:last-child {
    border-left: 1px solid #8884;
    color: #ff453a;
  }
}
