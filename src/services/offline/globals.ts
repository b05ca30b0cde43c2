// What libraries read as they load. The web app's entry point imports this first.

// WebKit has none, and Skia's objects could not be freed.
(Symbol as { dispose: symbol }).dispose ??= Symbol.for('Symbol.dispose');

// Skia's modules keep a reference to this, which `loadCanvasKit` fills in later.
Object.assign(globalThis, { CanvasKit: {} });
