import { KeyboardProvider } from 'react-native-keyboard-controller';

import { App } from '../App';
import { createServices } from '../services/services';
import { nativePorts } from './ports';

// Android can rebuild the screen while the process lives on, and there must be only one writer.
const services = createServices(nativePorts);

export function PhoneApp() {
  return (
    // Preloading opens and closes the keyboard at launch, when no screen has a use for it.
    <KeyboardProvider preload={false}>
      <App services={services} />
    </KeyboardProvider>
  );
}
