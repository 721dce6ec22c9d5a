import type { ComponentType, ReactNode } from 'react';

import type { Services } from '../src/services/Services';

/** What differs between running the dev entry in a browser and on a phone. */
export interface DevEnvironment {
  services: Omit<Services, 'crashReporter' | 'pushService'>;
  /** Applies the layout direction, which a release build gets from `I18nManager`. */
  DirectionView: ComponentType<{ children: ReactNode }>;
  /** The dev menu's controls for this environment's fakes. */
  FakeDeviceControls?: ComponentType<{ onClose(): void }>;
  isMenuHidden: boolean;
  reloadApp(): Promise<void>;
}
