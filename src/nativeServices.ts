import { NativeDatePicker } from './components/profile/NativeDatePicker';
import { localPushGateway } from './services/localPushGateway';
import type { Services } from './services/Services';
import { secureTokenStorage } from './services/tokenStorage';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    tokenStorage: secureTokenStorage,
    pushGateway: localPushGateway,
    DatePicker: NativeDatePicker,
  };
}
