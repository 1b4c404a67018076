import './phone.css';

import {createRoot} from 'react-dom/client';

import {App} from '../../App';
import type {Backend} from './backend';
import {createPreviewDevice} from './device/createPreviewDevice';
import {ControlPanel} from './panel/ControlPanel';
import {watchSimulation} from './simulation';
import {applyTestLogin} from './testLogin';

/** Matches the breakpoint in host.css. */
const FRAMED_LAYOUT_QUERY = '(min-width: 800px)';

async function loadBackend(): Promise<Backend> {
  return import.meta.env.MODE === 'demo'
    ? (await import('./demoBackend')).createDemoBackend()
    : (await import('./serverBackend')).createServerBackend();
}

function getElement(parent: Document, selector: string): HTMLElement {
  const element = parent.querySelector<HTMLElement>(selector);
  if (!element) {
    throw new Error(`No element matches the selector "${selector}"`);
  }
  return element;
}

function followHost(host: Window) {
  const framedLayout = host.matchMedia(FRAMED_LAYOUT_QUERY);
  const updateLayout = () => {
    document.documentElement.dataset.framed = String(framedLayout.matches);
  };
  updateLayout();
  window.addEventListener('resize', updateLayout);

  // An iframe's prefers-color-scheme is the color-scheme of its element.
  watchSimulation(
    ({appearance}) => (appearance === 'system' ? '' : appearance),
    colorScheme => {
      getElement(host.document, 'iframe').style.colorScheme = colorScheme;
    },
  );
}

export async function startPhone() {
  followHost(window.parent);
  const backend = await loadBackend();
  const device = createPreviewDevice();
  const loginError = await applyTestLogin(device, backend).then(
    () => null,
    (error: Error) => error,
  );

  // Only now, because Vite reloads the page when it discovers a new dependency.
  window.parent.history.replaceState(null, '', '/');

  createRoot(getElement(document, '#root')).render(
    <App device={device} createApi={backend.createApi} />,
  );

  // The panel runs in this window, with the stand-ins, but is drawn in the host.
  const container = window.parent.document.createElement('div');
  getElement(window.parent.document, '#control-panel').replaceChildren(
    container,
  );
  createRoot(container).render(
    <ControlPanel backend={backend} loginError={loginError} />,
  );
}
