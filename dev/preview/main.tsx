import { createRoot } from 'react-dom/client';
import App from '../../App';
import '../../global.css';
import { createStore } from '../../store/createStore';
import Panel from './Panel';
import './panel.css';
import './phone.css';
import { createPreviewServices } from './previewServices';

declare global {
  interface Window {
    /** The browser tests and benchmarks work the stand-ins through this, as the panel does. */
    standIns: ReturnType<typeof createPreviewServices>;
  }
}

const services = createPreviewServices();
const store = createStore(services);

window.standIns = services;

const rootAt = (id: string) =>
  createRoot(document.getElementById(id) as HTMLElement);

rootAt('phone').render(<App store={store} services={services} />);
rootAt('panel').render(<Panel services={services} />);
