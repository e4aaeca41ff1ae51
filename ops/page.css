html {
  color-scheme: light dark;
}

body {
  margin: 0;
}

#root {
  display: flex;
  height: 100vh;
  min-width: 1200px;
}
