import './host.css';
import './panel/panel.css';

import markup from './host.html?raw';

/** The path of this window opens in the app, as a deep link does on a phone. */
export function renderHost() {
  document.body.innerHTML = markup;
  const {pathname, search} = window.location;
  document.querySelector('iframe')?.setAttribute('src', pathname + search);
}
