:root {
  color-scheme: light dark;
  --page: light-dark(#dfe6ec, #12171c);
  --card: light-dark(#ffffff, #1c252d);
  --control: light-dark(#eaf3fa, #293845);
  --text: light-dark(#10212e, #eef4f8);
  --secondary-text: light-dark(#526472, #9db0bf);
  --accent: light-dark(#0b6bb3, #6dbdf5);
  --failed: light-dark(#c22424, #ff8a8a);
}

body {
  margin: 0;
  color: var(--text);
  background: var(--page);
  font: 13px/1.4 Inter, system-ui, sans-serif;
}

#phone {
  position: relative;
  height: 100dvh;
}

iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.status-bar,
.home-indicator {
  position: absolute;
  display: none;
  pointer-events: none;
}

#control-panel {
  padding: 16px;
}

@media (min-width: 800px) {
  body {
    display: flex;
    justify-content: center;
    align-items: center;
    gap: 16px;
    height: 100dvh;
    padding-left: 32px;
  }

  #phone {
    flex: none;
    width: 390px;
    height: min(844px, 100dvh - 40px);
    overflow: hidden;
    border-radius: 44px;
    box-shadow: 0 0 0 10px #0a0d10, 0 0 0 11px #59636c, 0 24px 60px #0005;
  }

  .status-bar {
    top: 0;
    right: 30px;
    left: 40px;
    display: flex;
    justify-content: space-between;
    align-items: center;
    height: 47px;
    color: #fff;
    font-size: 15px;
    font-weight: 600;
  }

  .home-indicator {
    bottom: 7px;
    left: calc(50% - 65px);
    display: block;
    width: 130px;
    height: 5px;
    border-radius: 3px;
    background: #8b98a3b0;
  }

  #control-panel {
    flex: 0 1 780px;
    box-sizing: border-box;
    max-height: 100dvh;
    overflow-y: auto;
  }
}
