html,
body {
  margin: 0;
  height: 100%;
}
