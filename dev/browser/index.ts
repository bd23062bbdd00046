import type initializeCanvasKit from 'canvaskit-wasm';

/** Defined by the script tag in public/index.html. */
declare const CanvasKitInit: typeof initializeCanvasKit;

interface PreviewSettings {
  apiUrl: string;
  fontFiles: string[];
}

async function loadFont(fileName: string): Promise<void> {
  const [family] = fileName.split('.');
  document.fonts.add(
    await new FontFace(family, `url(/fonts/${fileName})`).load(),
  );
}

async function startPreview(): Promise<void> {
  const settings: PreviewSettings = await (
    await fetch('/settings.json')
  ).json();
  const [CanvasKit] = await Promise.all([
    CanvasKitInit({ locateFile: file => `/canvaskit/${file}` }),
    ...settings.fontFiles.map(loadFont),
  ]);
  // Skia reads this global when it is imported, so the app is imported afterwards.
  Object.assign(globalThis, { CanvasKit });
  const { runApp } = await import('./runApp');
  runApp(settings.apiUrl);
}

void startPreview();
