<!doctype html>
<meta charset="utf-8" />
<title>Lesson slide</title>
<link rel="stylesheet" href="../../assets/fonts/fonts.css" />
<style>
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    display: flex;
    flex-direction: column;
    height: 100vh;
    font: 18px/24px Inter-Regular;
    color: var(--text);
    background: var(--card);
  }
  header {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    padding: 18px 20px 0;
  }
  h1 {
    font: 22px/28px Inter-Bold;
    letter-spacing: -0.4px;
  }
  #counter {
    font-size: 14px;
    color: var(--secondary);
  }
  main {
    display: flex;
    flex: 1;
    align-items: center;
    padding: 0 20px;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr + tr {
    border-top: 1px solid var(--hairline);
  }
  td {
    padding: 8px 0;
  }
  td + td {
    font: 20px/24px Inter-SemiBold;
    color: var(--accent);
    text-align: right;
  }
  footer {
    display: flex;
    align-items: center;
    height: 76px;
    padding: 0 20px;
    background: var(--canvas);
  }
</style>
<header>
  <h1></h1>
  <span id="counter"></span>
</header>
<main><table></table></main>
<footer></footer>
