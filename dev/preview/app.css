html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
  font-synthesis: none;
}

/* A native text field has no focus ring. */
input,
textarea {
  outline: none;
}

#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0062cc;
  color: #fff;
  font: 34px Newsreader-SemiBold;
}

/* The filter makes each bar black or white, whichever contrasts with the screen behind it. */
.system-bar {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

.status-bar {
  inset: 0 0 auto;
  height: 47px;
  backdrop-filter: blur(16px) grayscale(1) invert(1) contrast(100);
  mask: url('./status-bar.svg') center / contain no-repeat;
}

.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
}
