import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { DevServerClient } from './DevServerClient';
import { getPortBase, getPorts } from './ports';

// The API and the stubs run on the machine, and in the port block, that served this bundle.
const bundlerHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
const bundlerUrl = new URL(`http://${bundlerHost}`);
const ports = getPorts(getPortBase(Number(bundlerUrl.port)));

export const API_URL = `http://${bundlerUrl.hostname}:${ports.api}`;

export const devServer = new DevServerClient(
  API_URL,
  `http://${bundlerUrl.hostname}:${ports.stubs}`,
);
