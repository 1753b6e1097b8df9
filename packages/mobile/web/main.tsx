// Runs the app in a browser, on the simulator's local phone. With ?bare in the
// address, the app has the window to itself.

import { createRoot } from 'react-dom/client';
import App from '../App';
import { PaletteProvider } from '../src/context/PaletteContext';
import Preview from './panel/Preview';
import { alarm, phone, ready } from './rig';
import './base.css';

// For the browser's console and the browser tests.
Object.assign(window, { preview: { alarm, phone } });

const bare = new URLSearchParams(location.search).has('bare');

void ready.then(() =>
  createRoot(document.getElementById('root')!).render(
    bare ? (
      <main className="app">
        <App alarm={alarm} />
      </main>
    ) : (
      <PaletteProvider>
        <Preview />
      </PaletteProvider>
    )
  )
);
