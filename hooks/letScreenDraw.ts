/** Resolves once the next frame has been drawn, so that a spinner shows before long work starts. */
export const letScreenDraw = () =>
  new Promise<void>(resolve =>
    requestAnimationFrame(() => setTimeout(resolve, 0)),
  );
