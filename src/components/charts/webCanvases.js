// Skia's web view opens a WebGL context for each canvas and compiles its shaders afresh, which takes
// longer than all the rest of Stats, and it never hands the context back. A few bars and lines are
// drawn sooner by CanvasKit's software surface, which also works where there is no WebGL.

const surfaceByCanvas = new WeakMap();

function makeSoftwareSurface(canvas) {
  // The view asks for a new surface whenever it is resized, and forgets the old one.
  surfaceByCanvas.get(canvas)?.delete();
  // A covered screen has no size, and a surface needs one.
  canvas.width ||= 1;
  canvas.height ||= 1;
  // A canvas keeps the first kind of context that it is asked for, and the view asks for WebGL next.
  canvas.getContext('2d');
  const surface = globalThis.CanvasKit.MakeSWCanvasSurface(canvas);
  // The view calls delete(), which would leave the pixels allocated. dispose() frees them first.
  surface.delete = () => {
    delete surface.delete;
    surfaceByCanvas.delete(canvas);
    surface.dispose();
  };
  surfaceByCanvas.set(canvas, surface);
  return surface;
}

/** Call once CanvasKit has loaded, before anything draws. Throws if the browser has no canvas. */
export function drawCanvasesInSoftware() {
  if (!new OffscreenCanvas(1, 1).getContext('2d')) throw new Error('No canvas');
  globalThis.CanvasKit.MakeWebGLCanvasSurface = makeSoftwareSurface;
}
