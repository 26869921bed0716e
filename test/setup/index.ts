import 'react-native-gesture-handler/jestSetup';

import { flushFrames } from '../clock';
import { installDeviceEvents } from '../device';
import './consoleGuard';
import './libraryMocks';

beforeEach(installDeviceEvents);
afterEach(flushFrames);
