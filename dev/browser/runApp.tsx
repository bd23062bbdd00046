import { createRoot } from 'react-dom/client';
import { Dimensions } from 'react-native';
import { App } from '../../src/app/App';
import { createBrowserServices } from './createBrowserServices';

declare global {
  /** A browser has no system text size, so the screenshot tests supply one. */
  var previewFontScale: number | undefined;
}

function applyFontScale(): void {
  Dimensions.get('window').fontScale = globalThis.previewFontScale ?? 1;
}

export function runApp(apiUrl: string): void {
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
  const container = document.body.appendChild(document.createElement('div'));
  container.id = 'root';
  createRoot(container).render(
    <App services={createBrowserServices(apiUrl)} />,
  );
}
