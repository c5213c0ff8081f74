import { createRoot } from 'react-dom/client';

import type { FakeServices } from './createFakeServices';
import { createPreviewServices } from './createPreviewServices';
import { Preview } from './Preview';

declare global {
  interface Window {
    /** The stand-ins, for end-to-end tests and the browser console. */
    previewServices: FakeServices;
    /** Ends the app's process and launches it again on the same stand-ins. */
    restartPreview: () => void;
  }
}

const services = createPreviewServices(new URLSearchParams(location.search));
window.previewServices = services;

const container = document.body.appendChild(document.createElement('div'));
container.id = 'root';
createRoot(container).render(<Preview services={services} />);
