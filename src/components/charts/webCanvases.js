// Skia's web view never hands its WebGL context back, so CanvasKit keeps each canvas, and with it
// the whole screen that it was on.

const canvasByContext = new Map();

/** Call once CanvasKit has loaded, before anything draws. */
export function watchCanvases() {
  const { CanvasKit } = globalThis;
  const { GetWebGLContext } = CanvasKit;
  CanvasKit.GetWebGLContext = (canvas, attributes) => {
    const context = GetWebGLContext.call(CanvasKit, canvas, attributes);
    canvasByContext.set(context, canvas);
    return context;
  };
}

function releaseRemovedCanvases() {
  for (const [context, canvas] of canvasByContext) {
    if (canvas.isConnected) continue;
    globalThis.CanvasKit.deleteContext(context);
    canvasByContext.delete(context);
  }
}

/** Waits a turn, since Skia's own clean-up still needs the context. */
export const releaseCanvasesSoon = () => void setTimeout(releaseRemovedCanvases);
