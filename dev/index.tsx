// First, so that no module captures fetch or WebSocket before they are wrapped.
import './device/simulatedNetwork';

import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { PhoneScreen } from './preview/PhoneScreen';
import { PreviewPage } from './preview/PreviewPage';

const MIN_FRAMED_WINDOW_WIDTH = 800;

// Phones detach inactive screens by default. A browser would otherwise keep them focusable.
enableScreens();

// On a wide window PreviewPage loads this same entry in a phone-sized iframe, so that dimensions,
// modals and sheets behave as they do on a phone.
registerRootComponent(window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH ? PreviewPage : PhoneScreen);
