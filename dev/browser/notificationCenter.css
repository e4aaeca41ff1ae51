.system-notification,
.system-prompt {
  border: 0;
  border-radius: 18px;
  background: light-dark(#f4f4f6, #3a3d45);
  color: light-dark(#111317, #ffffff);
  box-shadow: 0 6px 28px #00000047;
  font:
    14px/1.35 Inter-Regular,
    system-ui,
    sans-serif;
}

.system-notification {
  position: fixed;
  z-index: 10000;
  top: 8px;
  left: 8px;
  display: grid;
  gap: 2px;
  width: calc(100% - 16px);
  padding: 12px 16px;
  text-align: left;
  cursor: pointer;
}

.system-prompt {
  width: 240px;
  padding: 20px 16px 6px;
  text-align: center;
}

.system-prompt form {
  display: flex;
  margin-top: 12px;
}

.system-prompt button {
  flex: 1;
  min-height: 44px;
  border: 0;
  background: none;
  color: light-dark(#0a5bc4, #8fc0ff);
  font: inherit;
  cursor: pointer;
}
