import {createRoot} from 'react-dom/client';
import {enableScreens} from 'react-native-screens';
import {App} from '../../src/App';
import {createPreviewServices} from './previewServices';

// Takes inactive tabs out of the keyboard's focus order, as a phone does by default.
enableScreens();

createRoot(document.getElementById('root')!).render(
  <App services={createPreviewServices()} />,
);
