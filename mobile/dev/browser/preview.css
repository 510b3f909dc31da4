:root {
  color-scheme: light dark;
}

/* A field draws its own focus border. */
input:focus,
textarea:focus {
  outline: none;
}

dialog {
  width: 260px;
  padding: 20px 20px 8px;
  border: 0;
  border-radius: 14px;
  font:
    15px system-ui,
    sans-serif;
  text-align: center;
}
dialog::backdrop {
  background: #00000066;
}
dialog h2 {
  margin: 0;
  font-size: 17px;
}
dialog button {
  display: block;
  width: 100%;
  height: 44px;
  border: 0;
  border-top: 1px solid #8884;
  background: none;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
