.terminal-page {
  position: absolute;
  inset: 0;
  overflow: hidden;
  -webkit-text-size-adjust: none;
}

/* xterm.css makes it black, which shows beside the rows. */
.terminal-page .xterm .xterm-viewport {
  overflow: hidden;
  background-color: transparent;
}
