import 'react-native-gesture-handler/jestSetup';

import { installDeviceEvents } from '../device';
import './consoleGuard';
import './libraryMocks';

beforeEach(installDeviceEvents);
