/* eslint-disable @typescript-eslint/no-require-imports -- each module runs on one platform only */
import { Platform } from 'react-native';

import type { DevEnvironment } from './DevEnvironment';

export const { environment }: { environment: DevEnvironment } =
  Platform.OS === 'web' ? require('./browser/browserEnvironment') : require('./phoneEnvironment');
