import { createRoot } from 'react-dom/client';
import App from '../App';
import { overwriteStorage } from '../src/redux';
import type { KeyValueStorage } from '../src/types/adapters';
import { createBrowserAdapters } from './adapters/browser-adapters';
import { browserStorage } from './adapters/browser-storage';
import { createMemoryStorage } from './adapters/memory-storage';
import { createRegisterByName } from './data/registers';
import { suppressRetargetedClicks } from './retargeted-clicks';
import './preview.css';

/** `?sample` and `?sample=NAME` use in-memory storage, so localStorage is untouched. */
async function createStorage(): Promise<KeyValueStorage> {
  const sampleName = new URLSearchParams(window.location.search).get('sample');
  if (sampleName === null) {
    return browserStorage;
  }
  const storage = createMemoryStorage();
  await overwriteStorage(storage, createRegisterByName(sampleName));
  return storage;
}

async function renderPreview(): Promise<void> {
  // On a phone, the fonts are available before the first frame.
  await Promise.all(Array.from(document.fonts, font => font.load()));
  const adapters = createBrowserAdapters(await createStorage());
  createRoot(document.getElementById('root')!).render(
    <App adapters={adapters} />,
  );
}

suppressRetargetedClicks();
renderPreview();
