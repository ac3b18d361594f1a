import type { NotificationPermission } from '@/services/PushGateway';
import type { Services } from '@/services/Services';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { FakePushGateway } from './FakePushGateway';
import { PreviewDatePicker } from './PreviewDatePicker';

declare global {
  interface Window {
    /** Set by the end-to-end tests before the app loads. */
    previewOptions?: { apiUrl: string; notificationPermission: NotificationPermission };
    /** Read by the end-to-end tests. */
    pushGateway: FakePushGateway;
  }
}

/** Stand-ins for what a browser lacks. The preview exists only for tests and screenshots. */
export function createPreviewServices(defaultApiUrl: string): Services {
  window.pushGateway = new FakePushGateway(window.previewOptions?.notificationPermission);
  return {
    apiUrl: window.previewOptions?.apiUrl ?? defaultApiUrl,
    tokenStorage: AsyncStorage,
    pushGateway: window.pushGateway,
    DatePicker: PreviewDatePicker,
  };
}
