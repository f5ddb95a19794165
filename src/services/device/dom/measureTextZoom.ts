/** Android's WebView multiplies each font size by the system font scale, which the app's font sizes already include. */
export function measureTextZoom(): number {
  const probe = document.body.appendChild(document.createElement('span'));
  probe.style.fontSize = '100px';
  const textZoom = parseFloat(getComputedStyle(probe).fontSize) / 100;
  probe.remove();
  return textZoom;
}
