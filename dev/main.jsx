import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createBrowserServices } from './createBrowserServices';
import { emulatePinchWithMouse } from './emulatePinchWithMouse';
import { loadFonts } from './loadFonts';
import { preventBrowserGestures } from './preventBrowserGestures';

const [{ services }] = await Promise.all([
  createBrowserServices(new URLSearchParams(location.search)),
  loadFonts(),
]);

emulatePinchWithMouse();
preventBrowserGestures();
createRoot(document.getElementById('root')).render(<App services={services} />);
