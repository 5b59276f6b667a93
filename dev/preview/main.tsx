import { createRoot } from 'react-dom/client';
import { App } from '@/App';
import { emulateDevice } from './device/emulateDevice';
import { loadFonts } from './loadFonts';
import { createBrowserServices } from './services/createBrowserServices';

emulateDevice();
const [services] = await Promise.all([createBrowserServices(), loadFonts()]);
createRoot(document.getElementById('root')!).render(<App services={services} />);
