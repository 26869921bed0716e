import 'react-native-gesture-handler/jestSetup';

import { flushFrames } from '../clock';
import { installDeviceEvents } from '../device';
import './consoleGuard';
import './libraryMocks';

// React captures a stack trace for each element it creates, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

beforeEach(installDeviceEvents);
afterEach(flushFrames);
