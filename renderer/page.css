@import "maplibre-gl/dist/maplibre-gl.css";

/* The page has no background, so that the app's themed one shows until the first frame. */
html,
body,
#chart {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  user-select: none;
  -webkit-touch-callout: none;
}

#chart canvas {
  outline: none;
  touch-action: none;
}
