import { createRoot } from 'react-dom/client';
import { loadFonts } from '../loadFonts';
import { PreviewPage } from './PreviewPage';

const MIN_PANEL_WIDTH_PX = 800;

if (window.innerWidth < MIN_PANEL_WIDTH_PX) {
  window.location.replace('app.html');
} else {
  await loadFonts();
  createRoot(document.getElementById('root')!).render(<PreviewPage />);
}
